export const TOOL_TABLES = `
CREATE TABLE omr_templates (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  question_count INTEGER NOT NULL,
  option_count INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  content TEXT NOT NULL
);

CREATE TABLE recent_files (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  file_path TEXT NOT NULL,
  mime_type TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  opened_at INTEGER NOT NULL
);
`;
