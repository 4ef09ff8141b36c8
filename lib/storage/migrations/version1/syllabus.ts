export const SYLLABUS_TABLES = `
CREATE TABLE syllabus_nodes (
  id TEXT PRIMARY KEY,
  parent_id TEXT REFERENCES syllabus_nodes (id) ON DELETE CASCADE,
  level TEXT NOT NULL CHECK (level IN ('class', 'subject', 'unit', 'chapter', 'topic')),
  name TEXT NOT NULL,
  sort_index INTEGER NOT NULL,
  planned_periods INTEGER NOT NULL
    CHECK (typeof(planned_periods) = 'integer' AND planned_periods >= 0)
);
CREATE INDEX syllabus_nodes_by_parent ON syllabus_nodes (parent_id, sort_index);

CREATE TABLE syllabus_links (
  node_id TEXT NOT NULL REFERENCES syllabus_nodes (id) ON DELETE CASCADE,
  target_kind TEXT NOT NULL CHECK (target_kind IN ('paper', 'document', 'resource')),
  target_id TEXT NOT NULL,
  PRIMARY KEY (node_id, target_kind, target_id)
);
CREATE INDEX syllabus_links_by_target ON syllabus_links (target_kind, target_id);

CREATE TABLE resources (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  file_path TEXT NOT NULL,
  mime_type TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  added_at INTEGER NOT NULL
);
`;
