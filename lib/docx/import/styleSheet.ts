import { findChild, findChildren, type XmlElement } from '@/lib/office/xml';

import { mergeProperties, readValue, type Properties } from './properties';

export interface ResolvedStyle {
  /** The lower-case names of the style and of those it is based on, nearest first. */
  names: string[];
  /** The `w:style` elements, from the base to the style itself. */
  chain: XmlElement[];
  paragraph: Properties;
  run: Properties;
}

/** Applies the `w:pPr`, `w:rPr` or `w:tblPr` of each style in `chain` to `inherited`. */
export function applyStyles(inherited: Properties, chain: XmlElement[], name: string): Properties {
  return chain.reduce(
    (merged, style) => mergeProperties(merged, findChild(style, name)),
    inherited,
  );
}

export function hasStyleName({ names }: ResolvedStyle, name: string): boolean {
  return names[0] === name.toLowerCase();
}

/** The styles part, with inheritance resolved. */
export class StyleSheet {
  private readonly stylesById: Map<string | undefined, XmlElement>;
  private readonly resolvedStyles = new Map<string | undefined, ResolvedStyle>();
  private readonly defaults: XmlElement | undefined;
  private readonly defaultParagraphStyleId: string | undefined;

  constructor(root: XmlElement | undefined) {
    const styles = findChildren(root, 'w:style');
    this.stylesById = new Map(styles.map((style) => [style.attributes['w:styleId'] ?? '', style]));
    this.defaults = findChild(root, 'w:docDefaults');
    this.defaultParagraphStyleId = styles.find(
      ({ attributes }) =>
        attributes['w:type'] === 'paragraph' &&
        /^(?:1|true|on)$/.test(attributes['w:default'] ?? ''),
    )?.attributes['w:styleId'];
  }

  getParagraphStyle(styleId?: string): ResolvedStyle {
    return this.getStyle(this.stylesById.has(styleId) ? styleId : this.defaultParagraphStyleId);
  }

  getStyle(styleId: string | undefined): ResolvedStyle {
    const style = this.resolvedStyles.get(styleId) ?? this.resolveStyle(styleId);
    this.resolvedStyles.set(styleId, style);
    return style;
  }

  private resolveStyle(styleId: string | undefined): ResolvedStyle {
    const chain: XmlElement[] = [];
    let style = this.stylesById.get(styleId);
    while (style && !chain.includes(style)) {
      chain.unshift(style);
      style = this.stylesById.get(readValue(findChild(style, 'w:basedOn')));
    }
    const paragraphDefaults = mergeProperties(
      {},
      findChild(this.defaults, 'w:pPrDefault', 'w:pPr'),
    );
    const runDefaults = mergeProperties({}, findChild(this.defaults, 'w:rPrDefault', 'w:rPr'));
    return {
      names: chain
        .map((item) => readValue(findChild(item, 'w:name'))?.toLowerCase() ?? '')
        .reverse(),
      chain,
      paragraph: applyStyles(paragraphDefaults, chain, 'w:pPr'),
      run: applyStyles(runDefaults, chain, 'w:rPr'),
    };
  }
}
