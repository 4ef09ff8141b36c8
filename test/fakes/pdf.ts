/** Jest has no PDF renderer, so the fake PDF view and text extractor read this JSON form. */
export interface FakePdf {
  pageTexts: string[];
  password?: string;
  highlightedQuery?: string;
}

export function encodeFakePdf(pdf: FakePdf) {
  return new Uint8Array(Buffer.from(JSON.stringify(pdf)));
}

/** An update to append to the file, in base64. */
export function encodeFakeHighlights(query: string) {
  return Buffer.from(`\n${query}`).toString('base64');
}

export function decodeFakePdf(bytes: Uint8Array): FakePdf | null {
  try {
    const [json, highlightedQuery] = Buffer.from(bytes).toString().split('\n');
    return { ...JSON.parse(json), highlightedQuery };
  } catch {
    return null;
  }
}
