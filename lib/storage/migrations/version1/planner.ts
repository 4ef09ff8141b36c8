export const PLANNER_TABLES = ``;
