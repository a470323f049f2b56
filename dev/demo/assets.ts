import { type Area, AREAS, type Kit } from './areas';

interface DemoAsset {
  code: string;
  name: string;
  area: string;
  /** The parent's code. */
  parent?: string;
}

/** What is tagged on each kind of equipment, by tag letters. */
const PARTS: Record<Kit, Record<string, string>> = {
  pump: {
    M: 'motor',
    SV: 'suction valve',
    DV: 'discharge valve',
    NRV: 'non-return valve',
    STR: 'strainer',
    PI: 'pressure gauge',
  },
  drive: { M: 'motor', GB: 'gearbox', ISO: 'isolator', VT: 'vibration sensor' },
  vessel: {
    IV: 'inlet valve',
    OV: 'outlet valve',
    DRV: 'drain valve',
    PSV: 'safety valve',
    PT: 'pressure transmitter',
    TT: 'temperature transmitter',
    FT: 'flow transmitter',
  },
  station: {
    IV: 'inlet valve',
    OV: 'outlet valve',
    BV: 'bypass valve',
    STR: 'strainer',
    PI: 'pressure gauge',
  },
  none: {},
};

const IN_EVERY_AREA: Area['equipment'] = [
  ['FE', 'Fire extinguisher', 30, 'none'],
  ['SS', 'Safety shower', 6, 'none'],
  ['DB', 'Distribution board', 14, 'none'],
  ['EL', 'Emergency light', 52, 'none'],
  ['SD', 'Smoke detector', 36, 'none'],
];

function assetsOf({ unit, name: area, pumps, equipment }: Area): DemoAsset[] {
  const root = { code: `AREA-${unit}`, name: area, area };

  const withParts = (letters: string, number: string, name: string, kit: Kit): DemoAsset[] => {
    const code = `${unit}-${letters}-${number}`;
    const parts = Object.entries(PARTS[kit]).map(([partLetters, part]) => ({
      code: `${unit}-${partLetters}-${number}`,
      name: `${name} ${part}`,
      area,
      parent: code,
    }));
    return [{ code, name, area, parent: root.code }, ...parts];
  };

  let lastNumber = unit * 100 + 400;
  return [
    root,
    ...Object.entries(pumps).flatMap(([number, name]) =>
      ['A', 'B'].flatMap((train) => withParts('P', number + train, `${name} ${train}`, 'pump')),
    ),
    ...[...equipment, ...IN_EVERY_AREA].flatMap(([letters, name, count, kit]) =>
      Array.from({ length: count }, (_, index) =>
        withParts(letters, String(++lastNumber), `${name} ${index + 1}`, kit),
      ).flat(),
    ),
  ];
}

export function demoAssets(): DemoAsset[] {
  return AREAS.flatMap(assetsOf);
}
