/** Splits `latex` into control words, control symbols and single code points. */
export function tokenizeLatex(latex: string): string[] {
  return latex.match(/\\[a-zA-Z]+|\\?[^]/gu) ?? [];
}

/** Returns 1 for a token that opens a nesting level, -1 for one that closes it, and otherwise 0. */
export function getDepthChange(token: string): number {
  if (token === '{' || token === '\\left' || token === '\\begin') return 1;
  return token === '}' || token === '\\right' || token === '\\end' ? -1 : 0;
}

/** Concatenates `fragments`, with a space wherever a letter would extend a control word. */
export function joinLatex(fragments: string[]): string {
  let latex = '';
  let previousFragment = '';
  for (const fragment of fragments.filter(Boolean)) {
    const needsSpace = /^[a-zA-Z]/.test(fragment) && /\\[a-zA-Z]+$/.test(previousFragment);
    latex += needsSpace ? ` ${fragment}` : fragment;
    previousFragment = fragment;
  }
  return latex;
}

/** A cursor over LaTeX tokens. Its methods throw `SyntaxError` on malformed input. */
export class LatexReader {
  private readonly tokens: string[];
  position = 0;

  constructor(latex: string) {
    this.tokens = tokenizeLatex(latex);
  }

  readWhitespace(): string {
    const start = this.position;
    while (this.tokens[this.position]?.trim() === '') this.position++;
    return this.getSourceFrom(start);
  }

  /** Skips white space and returns the next token without consuming it. */
  peekToken(): string | undefined {
    this.readWhitespace();
    return this.tokens[this.position];
  }

  /** Unlike `peekToken`, treats white space as a token. */
  isImmediatelyBefore(token: string): boolean {
    return this.tokens[this.position] === token;
  }

  readToken(): string {
    const token = this.peekToken();
    if (token === undefined) throw new SyntaxError('Unexpected end of latex');
    this.position++;
    return token;
  }

  /** Returns the source up to the next `closingToken` at this nesting level, and consumes both. */
  readUntil(closingToken: string): string {
    const start = this.position;
    let depth = 0;
    while (depth > 0 || this.peekToken() !== closingToken) {
      depth += getDepthChange(this.readToken());
      if (depth < 0) throw new SyntaxError(`Expected "${closingToken}" at token ${this.position}`);
    }
    const source = this.getSourceFrom(start);
    this.position++;
    return source;
  }

  /** Reads one token, or the source inside a pair of braces. */
  readArgument(): string {
    const token = this.readToken();
    return token === '{' ? this.readUntil('}') : token;
  }

  /** Reads the source inside square brackets, if they come next. */
  readOptionalArgument(): string | null {
    if (this.peekToken() !== '[') return null;
    this.position++;
    return this.readUntil(']');
  }

  getSourceFrom(start: number): string {
    return this.tokens.slice(start, this.position).join('');
  }
}
