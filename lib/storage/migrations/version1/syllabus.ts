export const SYLLABUS_TABLES = ``;
