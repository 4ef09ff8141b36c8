/** A cache. A release that changes the renderer's output empties it in a migration. */
export const EQUATION_TABLES = `
CREATE TABLE equation_renderings (
  id INTEGER PRIMARY KEY,
  equation_key TEXT NOT NULL UNIQUE,
  svg TEXT,
  width_em REAL NOT NULL,
  height_em REAL NOT NULL,
  depth_em REAL NOT NULL
);
`;
