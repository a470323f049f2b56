export interface Asset {
  id: string;
  code: string;
  name: string;
  area: string;
  parentId: string | null;
  active: boolean;
}

/** An asset on the wire, where a register has too many rows to repeat the keys. */
export type AssetRow = [
  id: string,
  code: string,
  name: string,
  area: string,
  parentId: string | null,
  active: boolean,
];
