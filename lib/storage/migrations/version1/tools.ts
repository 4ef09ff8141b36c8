export const TOOL_TABLES = ``;
