const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Pasted text can hold control characters, and Word refuses a file that has one. */
export function removeInvalidCharacters(text: string): string {
  return text.replace(INVALID_XML_CHARACTERS, '');
}
