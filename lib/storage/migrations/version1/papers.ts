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
  -- Last, so that reading the summary columns never loads its overflow pages.
  content TEXT NOT NULL
);
`;
