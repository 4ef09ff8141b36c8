export const FIGURE_TABLES = ``;
