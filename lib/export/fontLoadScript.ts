const FONT_LOAD_SCRIPT = '<script>document.fonts.forEach((face) => face.load())</script>';

/**
 * Makes the load event of `printHtml` wait for its inlined fonts. iOS prints on that event, when
 * WebKit has not yet loaded the Devanagari and Greek faces and draws their text invisibly.
 */
export function addFontLoadScript(printHtml: string): string {
  return printHtml.replace('</head>', `${FONT_LOAD_SCRIPT}</head>`);
}
