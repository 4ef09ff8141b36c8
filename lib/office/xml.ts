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

/** Maps declared prefixes to conventional ones. The default namespace's prefix is `''`. */
type PrefixAliases = Record<string, string>;

/** Returns `undefined` while every prefix in scope is conventional, as in most files. */
function addPrefixAliases(
  inherited: PrefixAliases | undefined,
  attributes: XmlElement['attributes'],
): PrefixAliases | undefined {
  let aliases = inherited;
  for (const name in attributes) {
    if (!name.startsWith('xmlns')) continue;
    const declaredPrefix = name.slice('xmlns:'.length);
    const uri = attributes[name] ?? '';
    const prefix = CONVENTIONAL_PREFIXES.find(([pattern]) => pattern.test(uri))?.[1];
    if (aliases || (prefix && prefix !== declaredPrefix)) {
      aliases = { ...aliases, [declaredPrefix]: prefix ?? declaredPrefix };
    }
  }
  return aliases;
}

function renamePrefix(name: string, aliases: PrefixAliases): string {
  const colonIndex = name.indexOf(':');
  const prefix = aliases[name.substring(0, colonIndex)];
  return prefix ? `${prefix}:${name.slice(colonIndex + 1)}` : name;
}

function convertNode(node: OrderedNode, inheritedAliases?: PrefixAliases): XmlElement {
  const [name = ''] = Object.keys(node);
  const attributes = (node[':@'] ?? {}) as XmlElement['attributes'];
  const element: XmlElement = { name, attributes, children: [], text: '' };
  const aliases = addPrefixAliases(inheritedAliases, attributes);
  if (aliases) {
    element.name = renamePrefix(name, aliases);
    // An attribute without a prefix is in no namespace.
    element.attributes = Object.fromEntries(
      Object.entries(attributes).map(([key, value]) => [
        key.includes(':') ? renamePrefix(key, aliases) : key,
        value,
      ]),
    );
  }
  for (const child of node[name] as OrderedNode[]) {
    if ('#text' in child) element.text += String(child['#text']);
    else element.children.push(convertNode(child, aliases));
  }
  return element;
}

/** Returns the root element. Throws a `corrupt` FileFormatError for malformed XML. */
export function parseXml(xml: string): XmlElement {
  try {
    if (xml.includes('<!DOCTYPE')) throw new Error('Office XML forbids a DOCTYPE');
    // The parser accepts unbalanced tags, and its validator is a slow second pass. A sentinel
    // element directly follows the root only when every tag was closed once.
    const nodes = parser.parse(`${xml}<sentinel/>`) as OrderedNode[];
    const [root, next] = nodes.filter((node) => !('#text' in node));
    if (!root || !next?.sentinel) throw new Error('The start and end tags do not balance');
    return convertNode(root);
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

function collectDescendants(
  elements: XmlElement[],
  name: string,
  matches: XmlElement[],
): XmlElement[] {
  for (const element of elements) {
    if (element.name === name) matches.push(element);
    else collectDescendants(element.children, name, matches);
  }
  return matches;
}

/** Returns the outermost descendants named `name`, in document order. */
export function findDescendants(element: XmlElement | undefined, name: string): XmlElement[] {
  return collectDescendants(element?.children ?? [], name, []);
}
