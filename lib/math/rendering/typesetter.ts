import type { LiteDocument } from 'react-native-mathjax-svg/mathjax/es5/js/adaptors/lite/Document';
import type { LiteElement } from 'react-native-mathjax-svg/mathjax/es5/js/adaptors/lite/Element';
import type { LiteText } from 'react-native-mathjax-svg/mathjax/es5/js/adaptors/lite/Text';
import { liteAdaptor } from 'react-native-mathjax-svg/mathjax/es5/js/adaptors/liteAdaptor';
import { RegisterHTMLHandler } from 'react-native-mathjax-svg/mathjax/es5/js/handlers/html';
import { TeX } from 'react-native-mathjax-svg/mathjax/es5/js/input/tex';
import 'react-native-mathjax-svg/mathjax/es5/js/input/tex/ams/AmsConfiguration';
import 'react-native-mathjax-svg/mathjax/es5/js/input/tex/boldsymbol/BoldsymbolConfiguration';
import 'react-native-mathjax-svg/mathjax/es5/js/input/tex/cancel/CancelConfiguration';
import 'react-native-mathjax-svg/mathjax/es5/js/input/tex/html/HtmlConfiguration';
import 'react-native-mathjax-svg/mathjax/es5/js/input/tex/mhchem/MhchemConfiguration';
import 'react-native-mathjax-svg/mathjax/es5/js/input/tex/textmacros/TextMacrosConfiguration';
import { mathjax } from 'react-native-mathjax-svg/mathjax/es5/js/mathjax';
import type { UnknownBBox } from 'react-native-mathjax-svg/mathjax/es5/js/output/common/OutputJax';
import { SVG } from 'react-native-mathjax-svg/mathjax/es5/js/output/svg';
import type { SVGWrapper } from 'react-native-mathjax-svg/mathjax/es5/js/output/svg/Wrapper';

import { expandSchoolMacros } from '@/lib/math/schoolMacros';
import type { RenderedEquation } from '@/lib/richText/assets';

import { flattenSvg, UNITS_PER_EM } from './flattenSvg';
import { estimateAdvanceEm } from './textMetrics';
import { parseNumbers, type Bounds, type Transform } from './transform';

const PACKAGES = ['base', 'ams', 'boldsymbol', 'cancel', 'mhchem', 'textmacros'];
/** Keeps ink that overhangs its glyph's box inside the viewBox. */
const MARGIN_UNITS = 25;

/** In em, from the start of the equation's baseline, with y pointing down. */
export interface MarkedBox extends Bounds {
  baseline: number;
  /** Below 1 in scripts. */
  fontScale: number;
}

export interface TypesetResult {
  rendering: RenderedEquation;
  /** The SVG's viewBox, in the coordinates of `MarkedBox`. */
  bounds: Bounds;
  /** The box of each `\class{name}{…}`, by name. */
  markedBoxes: Map<string, MarkedBox>;
}

/** Throws when MathJax rejects `latex`. */
export type Typesetter = (latex: string, isDisplayStyle: boolean) => TypesetResult;

type Wrapper = SVGWrapper<LiteElement, LiteText, LiteDocument>;

class MeasuredSvgOutput extends SVG<LiteElement, LiteText, LiteDocument> {
  /** The layout tree of the latest equation. */
  rootWrapper: Wrapper | undefined;

  protected override createRoot(wrapper: Wrapper): [LiteElement, LiteElement] {
    this.rootWrapper = wrapper;
    return super.createRoot(wrapper);
  }

  /** The height and depth leave space for Devanagari vowel signs. */
  override measureTextNode(text: LiteElement): UnknownBBox {
    return { w: estimateAdvanceEm(this.adaptor.textContent(text)), h: 0.92, d: 0.28 };
  }
}

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

function measureMarkedBoxes(
  root: Wrapper,
  groupTransforms: Map<LiteElement, Transform>,
): Map<string, MarkedBox> {
  const boxes = new Map<string, MarkedBox>();
  function visitWrapper(wrapper: Wrapper): void {
    wrapper.childNodes.forEach(visitWrapper);
    const transform = groupTransforms.get(wrapper.element);
    if (!transform || !wrapper.element.attributes.class) return;
    const { w: width, h: height, d: depth } = wrapper.getBBox();
    const fontScale = transform.scaleX;
    const left = transform.x / UNITS_PER_EM;
    const baseline = transform.y / UNITS_PER_EM;
    const right = left + width * fontScale;
    const top = baseline - height * fontScale;
    const bottom = baseline + depth * fontScale;
    for (const name of adaptor.allClasses(wrapper.element)) {
      boxes.set(name, { left, top, right, bottom, baseline, fontScale });
    }
  }
  visitWrapper(root);
  return boxes;
}

function convertOutput(svg: LiteElement, rootWrapper: Wrapper): TypesetResult {
  const [, contentTop = 0, contentWidth = 0, contentHeight = 0] = parseNumbers(
    svg.attributes.viewBox,
  );
  const left = -MARGIN_UNITS;
  const top = Math.round(contentTop) - MARGIN_UNITS;
  const width = Math.round(contentWidth) + 2 * MARGIN_UNITS;
  const height = Math.round(contentHeight) + 2 * MARGIN_UNITS;
  const { markup, groupTransforms } = flattenSvg(svg);

  return {
    rendering: {
      status: 'rendered',
      svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${left} ${top} ${width} ${height}" fill="currentColor">${markup}</svg>`,
      widthEm: width / UNITS_PER_EM,
      heightEm: height / UNITS_PER_EM,
      depthEm: (top + height) / UNITS_PER_EM,
    },
    bounds: {
      left: left / UNITS_PER_EM,
      top: top / UNITS_PER_EM,
      right: (left + width) / UNITS_PER_EM,
      bottom: (top + height) / UNITS_PER_EM,
    },
    markedBoxes: measureMarkedBoxes(rootWrapper, groupTransforms),
  };
}

/** Builds a reusable MathJax engine. The package's own entry builds one for every equation. */
export function createTypesetter(extraPackages: 'html'[] = []): Typesetter {
  const output = new MeasuredSvgOutput({ fontCache: 'none' });
  const input = new TeX({
    packages: [...PACKAGES, ...extraPackages],
    // The keyboard's \class markers multiply the length of LaTeX that is within its own limit.
    maxBuffer: 256 * 1024,
    formatError: (_input: unknown, error: { message: string }) => {
      throw new SyntaxError(error.message);
    },
  });
  const mathDocument = mathjax.document('', { InputJax: input, OutputJax: output });

  return (latex, isDisplayStyle) => {
    const container = mathDocument.convert(expandSchoolMacros(latex), {
      display: isDisplayStyle,
    }) as LiteElement;
    const svg = adaptor.firstChild(container) as LiteElement;
    if (!svg.attributes.viewBox || !output.rootWrapper) {
      throw new RangeError('latex has no intrinsic width');
    }
    return convertOutput(svg, output.rootWrapper);
  };
}
