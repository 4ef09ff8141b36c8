import { XMLParser } from 'fast-xml-parser';

import { FileFormatError } from './fileFormatError';

/** Office XML has no mixed content, so an element holds either `children` or `text`. */
export interface XmlElement {
  /** With the conventional prefix of its namespace, such as `w:p`. */
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
}

/** fast-xml-parser's ordered form: `{ [name]: children, ':@': attributes }` or `{ '#text' }`. */
type OrderedNode = Record<string, unknown>;

/** Matches both the transitional and the strict URI of each namespace. */
const CONVENTIONAL_PREFIXES: [RegExp, string][] = [
  [/wordprocessingml\/(2006\/)?main$/, 'w'],
  [/officeDocument\/(2006\/)?math$/, 'm'],
  [/officeDocument\/(2006\/)?relationships$/, 'r'],
  [/drawingml\/(2006\/)?main$/, 'a'],
  [/drawingml\/(2006\/)?picture$/, 'pic'],
  [/drawingml\/(2006\/)?wordprocessingDrawing$/, 'wp'],
  [/presentationml\/(2006\/)?main$/, 'p'],
  [/markup-compatibility\/2006$/, 'mc'],
];

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignoreDeclaration: true,
  ignorePiTags: true,
  // The defaults would turn " 007 " into the number 7.
  trimValues: false,
  parseTagValue: false,
  htmlEntities: true,
  jPath: false,
  maxNestedTags: 300,
});

function convertNode(node: OrderedNode): XmlElement {
  const name = Object.keys(node).find((key) => key !== ':@') ?? '';
  const attributes = (node[':@'] ?? {}) as XmlElement['attributes'];
  const element: XmlElement = { name, attributes, children: [], text: '' };
  for (const child of node[name] as OrderedNode[]) {
    if ('#text' in child) element.text += String(child['#text']);
    else element.children.push(convertNode(child));
  }
  return element;
}

/** Maps each unconventional prefix that `root` declares to the conventional one. */
function findPrefixAliases(root: XmlElement): Map<string, string> {
  const aliases = new Map<string, string>();
  for (const [name, uri = ''] of Object.entries(root.attributes)) {
    if (!name.startsWith('xmlns')) continue;
    const declaredPrefix = name.slice('xmlns:'.length);
    const prefix = CONVENTIONAL_PREFIXES.find(([pattern]) => pattern.test(uri))?.[1];
    if (prefix && prefix !== declaredPrefix) aliases.set(declaredPrefix, prefix);
  }
  return aliases;
}

function renamePrefixes(element: XmlElement, aliases: Map<string, string>): XmlElement {
  function renamePrefix(name: string): string {
    const colonIndex = name.indexOf(':');
    const prefix = aliases.get(name.substring(0, colonIndex));
    return prefix ? `${prefix}:${name.slice(colonIndex + 1)}` : name;
  }
  return {
    name: renamePrefix(element.name),
    attributes: Object.fromEntries(
      Object.entries(element.attributes).map(([name, value]) => [
        name.includes(':') ? renamePrefix(name) : name,
        value,
      ]),
    ),
    children: element.children.map((child) => renamePrefixes(child, aliases)),
    text: element.text,
  };
}

/** Returns the root element. Throws a `corrupt` FileFormatError for malformed XML. */
export function parseXml(xml: string): XmlElement {
  try {
    if (xml.includes('<!DOCTYPE')) throw new Error('Office XML forbids a DOCTYPE');
    const rootNode = (parser.parse(xml, true) as OrderedNode[]).find((node) => !('#text' in node));
    if (!rootNode) throw new Error('The root element is missing');
    const root = convertNode(rootNode);
    const aliases = findPrefixAliases(root);
    return aliases.size > 0 ? renamePrefixes(root, aliases) : root;
  } catch (cause) {
    throw new FileFormatError('corrupt', `XML is malformed: ${String(cause)}`, { cause });
  }
}

/** Follows `names` down from `element`, taking the first child with each name. */
export function findChild(
  element: XmlElement | undefined,
  ...names: string[]
): XmlElement | undefined {
  let match = element;
  for (const name of names) match = match?.children.find((child) => child.name === name);
  return match;
}

export function findChildren(element: XmlElement | undefined, name: string): XmlElement[] {
  return element?.children.filter((child) => child.name === name) ?? [];
}

/** Returns the outermost descendants named `name`, in document order. */
export function findDescendants(element: XmlElement | undefined, name: string): XmlElement[] {
  const matches: XmlElement[] = [];
  function visitElement(candidate: XmlElement): void {
    if (candidate.name === name) matches.push(candidate);
    else candidate.children.forEach(visitElement);
  }
  element?.children.forEach(visitElement);
  return matches;
}
