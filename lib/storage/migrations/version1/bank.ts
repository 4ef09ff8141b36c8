export const BANK_TABLES = ``;
