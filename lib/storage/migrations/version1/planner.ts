export const PLANNER_TABLES = `
CREATE TABLE periods (
  id TEXT PRIMARY KEY,
  start_time TEXT NOT NULL,
  end_time TEXT NOT NULL
);
INSERT INTO periods (id, start_time, end_time) VALUES
  ('period-1', '08:00', '08:45'),
  ('period-2', '08:45', '09:30'),
  ('period-3', '09:30', '10:15'),
  ('period-4', '10:35', '11:20'),
  ('period-5', '11:20', '12:05'),
  ('period-6', '12:45', '13:30');

CREATE TABLE holidays (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  start_date TEXT NOT NULL,
  end_date TEXT NOT NULL
);

CREATE TABLE teaching_groups (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  root_node_id TEXT REFERENCES syllabus_nodes (id) ON DELETE SET NULL
);

CREATE TABLE timetable_slots (
  group_id TEXT NOT NULL REFERENCES teaching_groups (id) ON DELETE CASCADE,
  weekday INTEGER NOT NULL CHECK (weekday BETWEEN 0 AND 6),
  period_id TEXT NOT NULL REFERENCES periods (id) ON DELETE CASCADE,
  PRIMARY KEY (group_id, weekday, period_id)
);

CREATE TABLE lesson_plans (
  id TEXT PRIMARY KEY,
  node_id TEXT REFERENCES syllabus_nodes (id) ON DELETE SET NULL,
  title TEXT NOT NULL,
  planned_periods INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  -- A deleted plan keeps its row, so that its taught lessons still count towards progress.
  deleted_at INTEGER,
  objectives TEXT NOT NULL,
  activities TEXT NOT NULL,
  materials TEXT NOT NULL,
  homework TEXT NOT NULL
);
CREATE INDEX lesson_plans_by_node ON lesson_plans (node_id);

CREATE TABLE scheduled_lessons (
  id TEXT PRIMARY KEY,
  plan_id TEXT REFERENCES lesson_plans (id) ON DELETE CASCADE,
  title TEXT NOT NULL,
  group_id TEXT REFERENCES teaching_groups (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  -- NULL for an unplaced lesson.
  period_id TEXT REFERENCES periods (id) ON DELETE SET NULL,
  status TEXT NOT NULL CHECK (status IN ('planned', 'taught', 'cancelled')),
  taught_at INTEGER
);
CREATE INDEX scheduled_lessons_by_slot ON scheduled_lessons (date, period_id);
CREATE INDEX scheduled_lessons_by_plan ON scheduled_lessons (plan_id, status, group_id);
CREATE INDEX scheduled_lessons_by_period ON scheduled_lessons (period_id);
`;
