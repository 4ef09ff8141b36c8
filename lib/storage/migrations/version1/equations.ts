export const EQUATION_TABLES = ``;
