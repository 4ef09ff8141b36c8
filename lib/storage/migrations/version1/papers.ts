export const PAPER_TABLES = `
CREATE TABLE papers (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  exam_type TEXT NOT NULL,
  class_name TEXT NOT NULL,
  subject TEXT NOT NULL,
  total_marks REAL NOT NULL,
  question_count INTEGER NOT NULL,
  search_text TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER,
  content TEXT NOT NULL
);

-- Covers the list query, which then reads none of the pages that hold content.
CREATE INDEX papers_summary ON papers (
  deleted_at, updated_at, id, title, exam_type, class_name, subject, total_marks, question_count,
  search_text
);
`;
