export const ASSET_TABLES = ['assets', 'asset_texts', 'asset_words'];

/** A download fills a second set of these tables, under a prefix. */
export function createAssetTables(prefix: string): string {
  return `
    CREATE TABLE ${prefix}assets (
      place INTEGER PRIMARY KEY,
      -- The code without case or punctuation.
      code_key TEXT NOT NULL,
      id TEXT NOT NULL,
      code TEXT NOT NULL,
      name TEXT NOT NULL,
      area TEXT NOT NULL,
      parent_id TEXT,
      active INTEGER NOT NULL CHECK (active IN (0, 1))
    ) STRICT;

    -- What a search scans, kept apart so that it reads less: the code key, name and area,
    -- normalised, with a space on each side of every word. Empty for a retired asset.
    CREATE TABLE ${prefix}asset_texts (place INTEGER PRIMARY KEY, text TEXT NOT NULL) STRICT;

    -- Every word of the names and areas, against which typing slips are corrected.
    CREATE TABLE ${prefix}asset_words (word TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;`;
}

export const ASSET_INDEXES = `
  CREATE UNIQUE INDEX assets_by_id ON assets (id);
  CREATE INDEX assets_by_code ON assets (code_key);
  CREATE INDEX assets_by_parent ON assets (parent_id) WHERE parent_id IS NOT NULL;`;

export const ASSET_SCHEMA: string = createAssetTables('') + ASSET_INDEXES;
