/** The register's tables. A download fills a second set, under a prefix. */
export function assetTables(prefix: string): string {
  return `
    CREATE TABLE ${prefix}assets (
      -- The code key, name and area, normalised, with a space on each side of every word.
      words TEXT NOT NULL,
      -- The code without case or punctuation.
      code_key TEXT NOT NULL,
      active INTEGER NOT NULL CHECK (active IN (0, 1)),
      id TEXT NOT NULL,
      code TEXT NOT NULL,
      name TEXT NOT NULL,
      area TEXT NOT NULL,
      parent_id TEXT
    ) STRICT;
    CREATE TABLE ${prefix}asset_words (word TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;`;
}

export const ASSET_INDEXES = `
  CREATE UNIQUE INDEX assets_by_id ON assets (id);
  CREATE INDEX assets_by_code ON assets (code_key);
  CREATE INDEX assets_by_parent ON assets (parent_id, code_key) WHERE parent_id IS NOT NULL;`;

export const ASSET_SCHEMA: string = assetTables('') + ASSET_INDEXES;
