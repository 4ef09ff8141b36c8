import { getKeyRows, KEY_TABS, type KeyArtwork } from '@/lib/math/keyboard/keyLayout';
import { renderEquation } from '@/lib/math/renderEquation';
import { parseNumbers } from '@/lib/math/rendering/transform';

const PATH_ELEMENT = /<path (?:transform="(?<matrix>[^"]+)" )?d="(?<pathData>[^"]+)"\/>/g;

/** `pathData` must hold only absolute commands and no arcs, as MathJax's glyphs do. */
function transformPathData(pathData: string, matrix: string): string {
  const [scaleX = 1, , , scaleY = 1, x = 0, y = 0] = parseNumbers(matrix);
  return pathData.replace(/([A-Z])([^A-Z]*)/g, (_match, command: string, operands: string) => {
    const coordinates = parseNumbers(operands).map((value, index) => {
      const isX = command === 'H' || (command !== 'V' && index % 2 === 0);
      return Math.round(isX ? x + value * scaleX : y + value * scaleY);
    });
    return command + coordinates.join(' ');
  });
}

function renderKeyArtwork(latex: string): KeyArtwork {
  // The strut gives short faces, such as "cos" beside "tan", a common baseline.
  const rendering = renderEquation(`{${latex}}\\vphantom{lg}`, false);
  if (rendering.status !== 'rendered') throw new Error(`Key face "${latex}" is unsupported`);
  const { svg, widthEm, heightEm } = rendering;
  const pathData = [...svg.matchAll(PATH_ELEMENT)]
    .map(({ groups }) => transformPathData(groups?.pathData ?? '', groups?.matrix ?? ''))
    .join('');
  return { viewBox: /viewBox="([^"]+)"/.exec(svg)?.[1] ?? '', pathData, widthEm, heightEm };
}

/** Renders the face of every key that shows LaTeX, keyed by that LaTeX. */
export function renderKeyFaces(): Record<string, KeyArtwork> {
  const keys = KEY_TABS.flatMap((tab) => getKeyRows(tab).flat());
  const sources = keys.flatMap(({ face }) => (face.type === 'latex' ? [face.latex] : []));
  return Object.fromEntries(sources.map((latex) => [latex, renderKeyArtwork(latex)]));
}
