type PatternSource = string | RegExp;

/** Returns the source of a non-capturing group that matches any of `patterns`. */
export function joinPatterns(patterns: PatternSource[]): string {
  const sources = patterns.map((pattern) =>
    typeof pattern === 'string' ? pattern : pattern.source,
  );
  return `(?:${sources.join('|')})`;
}

export function compilePatterns(patterns: PatternSource[], flags = ''): RegExp {
  return new RegExp(joinPatterns(patterns), flags);
}

/** Returns the text of the first group that took part in `match`, or an empty string. */
export function getFirstCapture(match: RegExpMatchArray | null): string {
  return match?.slice(1).find(Boolean) ?? '';
}
