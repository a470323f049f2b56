export type Kit = 'pump' | 'drive' | 'vessel' | 'station' | 'none';

export interface Area {
  unit: number;
  name: string;
  /** Duty and standby pairs, by tag number. */
  pumps: Record<number, string>;
  equipment: [letters: string, name: string, count: number, kit: Kit][];
}

export const AREAS: Area[] = [
  {
    unit: 10,
    name: 'Boiler house',
    pumps: {
      1042: 'Boiler feed pump',
      1044: 'Feed booster pump',
      1046: 'Deaerator make-up pump',
      1050: 'Condensate return pump',
      1052: 'Economiser recirculation pump',
      1060: 'Fuel oil supply pump',
      1062: 'Ignition oil pump',
      1070: 'Blowdown transfer pump',
      1080: 'Attemperator spray pump',
      1090: 'Sample cooler pump',
    },
    equipment: [
      ['B', 'Boiler', 3, 'vessel'],
      ['E', 'Economiser', 3, 'vessel'],
      ['D', 'Deaerator', 2, 'vessel'],
      ['K', 'Forced draught fan', 6, 'drive'],
      ['BR', 'Burner', 12, 'station'],
      ['SB', 'Sootblower', 36, 'drive'],
      ['ST', 'Boiler steam trap', 110, 'station'],
    ],
  },
  {
    unit: 20,
    name: 'Cooling tower',
    pumps: {
      2210: 'Cooling water pump',
      2212: 'Auxiliary cooling pump',
      2214: 'Closed circuit cooling pump',
      2220: 'Tower make-up pump',
      2230: 'Tower purge pump',
      2240: 'Side stream filter pump',
      2250: 'River intake pump',
      2260: 'Screen wash pump',
      2270: 'Basin drain pump',
      2280: 'Fire water jockey pump',
    },
    equipment: [
      ['K', 'Cooling fan', 16, 'drive'],
      ['S', 'Intake screen', 6, 'drive'],
      ['F', 'Side stream filter', 8, 'vessel'],
      ['E', 'Plate cooler', 18, 'vessel'],
      ['SH', 'Spray header', 48, 'station'],
    ],
  },
  {
    unit: 30,
    name: 'Turbine hall',
    pumps: {
      3105: 'Condensate extraction pump',
      3110: 'Lube oil pump',
      3115: 'Oil purifier pump',
      3120: 'Control oil cooling pump',
      3130: 'Seal oil pump',
      3140: 'Stator coolant pump',
      3150: 'Heater drain pump',
      3160: 'Gland water pump',
      3170: 'Ejector water pump',
      3180: 'District heating pump',
    },
    equipment: [
      ['TG', 'Turbine generator', 2, 'vessel'],
      ['E', 'Feed heater', 10, 'vessel'],
      ['C', 'Air compressor', 4, 'drive'],
      ['K', 'Roof extract fan', 18, 'drive'],
      ['ST', 'Turbine steam trap', 105, 'station'],
    ],
  },
  {
    unit: 40,
    name: 'Water treatment',
    pumps: {
      4010: 'Raw water pump',
      4020: 'Demineralised water pump',
      4030: 'Filter backwash pump',
      4040: 'Effluent pump',
    },
    equipment: [
      ['F', 'Sand filter', 8, 'vessel'],
      ['IX', 'Ion exchanger', 12, 'vessel'],
      ['RO', 'Reverse osmosis rack', 6, 'vessel'],
      ['A', 'Clarifier mixer', 8, 'drive'],
      ['DS', 'Dosing skid', 36, 'station'],
    ],
  },
  {
    unit: 50,
    name: 'Tank farm',
    pumps: { 5010: 'Tanker unloading pump', 5020: 'Fuel transfer pump', 5030: 'Bund sump pump' },
    equipment: [
      ['T', 'Storage tank', 24, 'vessel'],
      ['LA', 'Loading arm', 8, 'station'],
      ['ST', 'Trace heating trap', 56, 'station'],
    ],
  },
  {
    unit: 60,
    name: 'Stores and workshop',
    pumps: { 6010: 'Glycol pump' },
    equipment: [
      ['CS', 'Cold store', 2, 'none'],
      ['AH', 'Air handling unit', 10, 'drive'],
      ['H', 'Hoist', 12, 'drive'],
      ['LD', 'Ladder', 40, 'none'],
    ],
  },
];
