/** The form in which `search_text` columns and queries are compared, in any script and case. */
export function normalizeSearchText(text: string): string {
  const zeroWidthJoiners = /[\u200C\u200D]/g;
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(zeroWidthJoiners, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

function splitQuery(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/** Returns a predicate that holds for text that contains every word of `query`. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = splitQuery(query);
  if (words.length === 0) return () => true;
  return (text) => {
    const searchText = normalizeSearchText(text);
    return words.every((word) => searchText.includes(word));
  };
}

/** Builds an SQL condition that holds when `search_text` contains every word of `query`. */
export function buildSearchCondition(query: string): { sql: string; parameters: string[] } {
  const words = splitQuery(query);
  return {
    sql: words.map(() => 'instr(search_text, ?) > 0').join(' AND ') || 'TRUE',
    parameters: words,
  };
}
