import { TextRun, type MathComponent, type XmlComponent } from 'docx';
import { latexToMath, Math as OfficeMath, MathParagraph } from 'docx/math';

import { getEquationKey, type RenderedEquation, type RichTextAssets } from '@/lib/richText/assets';
import type { EquationNode } from '@/lib/richText/types';

import { EQUATION_PICTURE_NAMES, STYLE_NAMES } from '../conventions';
import type { ExportContext } from './exportContext';
import { createImageRun } from './images';
import { getStyleId } from './styles';
import { removeInvalidCharacters } from './xmlText';
import { prepareLatex } from '../equation/prepareLatex';
import { canRasterizeEquation } from '../equation/rasterizeEquation';

export type EquationForm =
  | { kind: 'math'; components: readonly MathComponent[] }
  | { kind: 'picture'; rendering: RenderedEquation }
  | { kind: 'source' };

/** Office math has no lines between rows or columns, and `latexToMath` drops them silently. */
const ARRAY_RULE_PATTERN = /\\hline|\\begin\{array\}\s*\{[^}]*\|/;

/** The warning banner converts every equation of a preview, and its export reuses the results. */
const formsByAssets = new WeakMap<RichTextAssets, Map<string, EquationForm>>();

function convertToOfficeMath(latex: string): readonly MathComponent[] | null {
  if (ARRAY_RULE_PATTERN.test(latex)) return null;
  try {
    return latexToMath(prepareLatex(removeInvalidCharacters(latex)));
  } catch {
    // `latexToMath` throws on commands that it does not know, such as `\ce`.
    return null;
  }
}

function createEquationForm(equation: EquationNode['attrs'], assets: RichTextAssets): EquationForm {
  const rendering = assets.equations[getEquationKey(equation)];
  if (rendering?.status === 'unsupported') return { kind: 'source' };
  const components = convertToOfficeMath(equation.latex);
  if (components) return { kind: 'math', components };
  return rendering && canRasterizeEquation(rendering)
    ? { kind: 'picture', rendering }
    : { kind: 'source' };
}

/** Chooses the most editable form in which Word can show `equation`. */
export function chooseEquationForm(
  equation: EquationNode['attrs'],
  assets: RichTextAssets,
): EquationForm {
  const forms = formsByAssets.get(assets) ?? new Map<string, EquationForm>();
  const key = getEquationKey(equation);
  const form = forms.get(key) ?? createEquationForm(equation, assets);
  formsByAssets.set(assets, forms.set(key, form));
  return form;
}

export function convertEquation(
  { attrs }: EquationNode,
  maxWidthPt: number,
  { assets, rasterizeEquation, pageSetup: { fontSizePt } }: ExportContext,
): XmlComponent {
  const form = chooseEquationForm(attrs, assets);
  if (form.kind === 'math') {
    const math = new OfficeMath({ children: form.components });
    return attrs.isDisplay ? new MathParagraph({ children: [math] }) : math;
  }

  const latex = removeInvalidCharacters(attrs.latex);
  if (form.kind === 'source') {
    return new TextRun({ text: latex, style: getStyleId(STYLE_NAMES.latexSource) });
  }
  const { widthEm, heightEm, depthEm } = form.rendering;
  const name = EQUATION_PICTURE_NAMES[attrs.isDisplay ? 'display' : 'inline'];
  return createImageRun(
    {
      type: 'png',
      data: rasterizeEquation(form.rendering),
      altText: { name, description: latex },
      run: { position: `${-Math.round(depthEm * fontSizePt)}pt` },
    },
    { widthPt: widthEm * fontSizePt, heightPt: heightEm * fontSizePt, wrap: 'inline' },
    maxWidthPt,
  );
}
