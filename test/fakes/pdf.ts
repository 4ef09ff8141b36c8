/** Jest has no PDF renderer, so the fake PDF view and text extractor read this JSON form. */
export interface FakePdf {
  pageTexts: string[];
  password?: string;
}

export function encodeFakePdf(pdf: FakePdf) {
  return new Uint8Array(Buffer.from(JSON.stringify(pdf)));
}

export function decodeFakePdf(bytes: Uint8Array): FakePdf | null {
  try {
    return JSON.parse(Buffer.from(bytes).toString());
  } catch {
    return null;
  }
}
