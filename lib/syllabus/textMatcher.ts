import { normalizeSearchText } from '@/lib/storage/textSearch';

/** Returns a predicate that holds for text that contains every word of `query`. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  if (words.length === 0) return () => true;
  return (text) => {
    const searchText = normalizeSearchText(text);
    return words.every((word) => searchText.includes(word));
  };
}
