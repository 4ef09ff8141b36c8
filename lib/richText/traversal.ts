import type { BlockNode, ImageNode, RichTextNode, TopLevelNode } from './types';

export function isBlockNode(node: TopLevelNode): node is BlockNode {
  return node.type !== 'pageBreak' && node.type !== 'columnBreak' && node.type !== 'sectionBreak';
}

export function isImageNode(node: RichTextNode | undefined): node is ImageNode {
  return node?.type === 'figure' || node?.type === 'picture';
}

export function getChildNodes(node: RichTextNode): RichTextNode[] {
  return ('content' in node && node.content) || [];
}

/** Calls `visitor` for `root` and each descendant, in document order. */
export function visitNodes(root: RichTextNode, visitor: (node: RichTextNode) => void): void {
  visitor(root);
  for (const child of getChildNodes(root)) visitNodes(child, visitor);
}

export function findNodes<Type extends RichTextNode['type']>(
  root: RichTextNode,
  type: Type,
): (RichTextNode & { type: Type })[] {
  const matches: (RichTextNode & { type: Type })[] = [];
  visitNodes(root, (node) => {
    if (node.type === type) matches.push(node as RichTextNode & { type: Type });
  });
  return matches;
}

/** Returns `node` with `transform` applied to each of its text nodes. */
export function mapText<Node extends RichTextNode>(
  node: Node,
  transform: (text: string) => string,
): Node {
  if (node.type === 'text') return { ...node, text: transform(node.text) };
  const content = getChildNodes(node).map((child) => mapText(child, transform));
  return content.length > 0 ? { ...node, content } : node;
}

/** Returns one line per paragraph, with equations as `$latex$` and blanks as underscores. */
export function getPlainText(node: RichTextNode): string {
  switch (node.type) {
    case 'text':
      return node.text;
    case 'equation':
      return `$${node.attrs.latex}$`;
    case 'blank':
      return '____';
    case 'hardBreak':
      return '\n';
    case 'tab':
      return '\t';
    case 'paragraph':
    case 'heading':
      return getChildNodes(node).map(getPlainText).join('');
    case 'tableRow':
      return getChildNodes(node).map(getPlainText).join('\t');
    default:
      return getChildNodes(node).map(getPlainText).join('\n');
  }
}

/** True when `node` would print nothing but white space. */
export function isRichTextEmpty(node: RichTextNode): boolean {
  switch (node.type) {
    case 'text':
      return node.text.trim() === '';
    case 'equation':
    case 'figure':
    case 'picture':
    case 'blank':
    case 'table':
    case 'answerSpace':
      return false;
    default:
      return getChildNodes(node).every(isRichTextEmpty);
  }
}
