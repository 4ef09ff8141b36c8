export const FIGURE_TABLES = `
CREATE TABLE figures (
  id TEXT PRIMARY KEY,
  width_pt REAL NOT NULL,
  content TEXT NOT NULL
);
`;
