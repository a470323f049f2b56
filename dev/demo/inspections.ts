import { DAY, MINUTE, toInstant } from '@/models/time';
import type { Values } from '@/models/values';
import { chance, type Story } from './story';

function finding(hazards: string[], action: string): Values {
  return { hazards, actionNeeded: true, action };
}

const INSPECTIONS: [daysAgo: number, kind: string, assetCode: string, findings?: Values][] = [
  [13, 'Fire equipment', '10-FE-1575'],
  [12, 'Cold store', '60-CS-6401', { coldStoreTemperature: -19 }],
  [
    10,
    'Area walk-down',
    'AREA-50',
    finding(['Spill or leak'], 'Clean up the oil under loading arm 2 and restock the spill kit.'),
  ],
  [9, 'Safety shower and eyewash', '40-SS-4501'],
  [7, 'Ladders and platforms', '60-LD-6430'],
  [6, 'Machine guards', '20-K-2403', finding(['Missing guard'], 'Refit the coupling guard.')],
  [5, 'Cold store', '60-CS-6401', { coldStoreTemperature: -13.5 }],
  [3, 'Area walk-down', 'AREA-30'],
  [
    1,
    'Area walk-down',
    'AREA-10',
    finding(['Poor lighting', 'Trip hazard'], 'Replace two lamps on the firing floor stairs.'),
  ],
];

export function inspectionStories(now: number): Story[] {
  return INSPECTIONS.map(([daysAgo, kind, assetCode, findings]) => {
    const at = now - daysAgo * DAY - Math.round(180 * chance(daysAgo)) * MINUTE;
    const location = {
      lat: Number((53.7 + 0.002 * chance(assetCode, 'north')).toFixed(5)),
      lon: Number((-0.9 + 0.003 * chance(assetCode, 'east')).toFixed(5)),
      accuracyM: 12,
      capturedAt: toInstant(at),
    };
    return {
      at,
      by: 'inspector',
      applicationId: 'safety-inspection',
      assetCode,
      values: { kind, inspectedAt: toInstant(at), location, leftSafe: true, ...findings },
    };
  });
}
