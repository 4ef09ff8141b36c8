export const DOCUMENT_TABLES = `
CREATE TABLE documents (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  excerpt TEXT NOT NULL,
  imported_from TEXT,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER,
  search_text TEXT NOT NULL,
  content TEXT NOT NULL
);

-- Covers the list query, which then reads none of the pages that hold content.
CREATE INDEX documents_summary ON documents (
  deleted_at, updated_at, id, title, excerpt, imported_from, search_text
);
`;
