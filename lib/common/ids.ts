/** Returns an id that no other record has. */
export type GenerateId = () => string;
