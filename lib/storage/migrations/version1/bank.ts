export const BANK_TABLES = `
CREATE TABLE bank_questions (
  id TEXT PRIMARY KEY,
  -- Space-separated: a question with parts or alternatives may have several.
  types TEXT NOT NULL,
  syllabus_node_id TEXT REFERENCES syllabus_nodes (id) ON DELETE SET NULL,
  used_count INTEGER NOT NULL DEFAULT 0,
  content_hash INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  deleted_at INTEGER,
  search_text TEXT NOT NULL,
  content TEXT NOT NULL
);
-- Covers every filter, so a search scans this index and never the questions' JSON.
CREATE INDEX bank_questions_search
  ON bank_questions (deleted_at, created_at, id, types, syllabus_node_id, search_text);
CREATE INDEX bank_questions_content_hash ON bank_questions (content_hash);
CREATE INDEX bank_questions_syllabus_node ON bank_questions (syllabus_node_id);
`;
