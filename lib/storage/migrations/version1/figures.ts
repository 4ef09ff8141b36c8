/**
 * `figure_renderings` caches the latest PNG of each figure. A release that changes the renderer's
 * output empties it in a migration.
 */
export const FIGURE_TABLES = `
CREATE TABLE figures (
  id TEXT PRIMARY KEY,
  width_pt REAL NOT NULL,
  content TEXT NOT NULL
);
CREATE TABLE figure_renderings (
  id TEXT PRIMARY KEY REFERENCES figures (id) ON DELETE CASCADE,
  width_pt INTEGER NOT NULL,
  png_base64 TEXT NOT NULL
);
`;
