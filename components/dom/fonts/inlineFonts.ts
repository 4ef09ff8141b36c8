import type { PrintFace } from './printFonts';

/** Uses XMLHttpRequest because `fetch` refuses the `file:` URLs of a release build. */
function readBlob(url: string): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'blob';
    request.onload = () => resolve(request.response);
    request.onerror = () => reject(new Error(`Cannot read the font at ${url}`));
    request.send();
  });
}

function encodeDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(new Blob([blob], { type: 'font/woff2' }));
  });
}

async function buildFontFaceRule({ url, fontFace }: PrintFace): Promise<string> {
  const { family, weight, style, unicodeRange } = fontFace;
  const dataUrl = await encodeDataUrl(await readBlob(url));
  return `@font-face{font-family:${family};font-weight:${weight};font-style:${style};unicode-range:${unicodeRange};src:url(${dataUrl})}`;
}

/** Returns `@font-face` rules that hold the files of `faces` as base64. */
export async function buildInlineFontCss(faces: PrintFace[]): Promise<string> {
  const rules = await Promise.all(faces.map(buildFontFaceRule));
  return rules.join('\n');
}
