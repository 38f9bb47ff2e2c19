import { XMLParser } from 'fast-xml-parser';
import { isWellFormedXml } from './isWellFormedXml';

/**
 * A node as fast-xml-parser returns it with `preserveOrder`: text, or an
 * element whose children are stored under its tag name.
 */
type XmlNode = {
  '#text'?: string;
  ':@'?: Record<string, string>;
} & { [tagName: string]: XmlNode[] | undefined };

export interface XmlElement {
  attributes: Record<string, string | undefined>;
  /** Includes the text of the descendants, in document order. */
  text: string;
  /** By lower-case tag name. */
  children: Map<string, XmlElement[]>;
}

// The `$` alternative keeps the search linear when an end tag is missing.
const ELEMENT =
  /<([^\s/<>!?]+)(?=[\s/>])(?:[^<>]*\/>|[^<]*(?:<[^<]*)*?(?:<\/\1\s*>|$))/g;

const parser = new XMLParser({
  // Keeps the word order of a plot that contains markup.
  preserveOrder: true,
  trimValues: false,
  // Keeps the title "007" a string.
  parseTagValue: false,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  // Decodes numeric character references.
  htmlEntities: true,
  // Saves building a path string for each node.
  jPath: false,
});

/**
 * Parses `xml`, one <movie> element without comments or CDATA, keeping the
 * children in `tagNames`. Returns undefined if it is malformed.
 */
export function parseMovieElement(
  xml: string,
  tagNames: Set<string>,
): XmlElement | undefined {
  // The parser alone returns partial data for most malformed input.
  if (!isWellFormedXml(xml)) return undefined;
  try {
    return createElement(parser.parse(selectChildren(xml, tagNames)));
  } catch {
    // The parser rejects some valid XML, such as elements nested 100 deep.
    return undefined;
  }
}

export function getChildren(parent: XmlElement, tagName: string): XmlElement[] {
  return parent.children.get(tagName) ?? [];
}

/** Returns the non-empty texts of the children with these names, in the order of `tagNames`. */
export function getChildTexts(
  parent: XmlElement,
  ...tagNames: string[]
): string[] {
  return tagNames
    .flatMap(tagName => getChildren(parent, tagName))
    .map(getText)
    .filter(Boolean);
}

export function getText({ text }: XmlElement): string {
  return text.trim();
}

/** The cast list and other unused elements would take most of the parsing time. */
function selectChildren(xml: string, tagNames: Set<string>): string {
  const content = xml.slice(xml.indexOf('>'));
  return [...content.matchAll(ELEMENT)]
    .filter(([, tagName = '']) => tagNames.has(tagName.toLowerCase()))
    .map(([element]) => element)
    .join('');
}

function createElement(
  nodes: XmlNode[],
  attributes: XmlElement['attributes'] = {},
): XmlElement {
  const element: XmlElement = { attributes, text: '', children: new Map() };
  for (const node of nodes) {
    if ('#text' in node) element.text += node['#text'];
    else appendChild(element, node);
  }
  return element;
}

function appendChild(parent: XmlElement, node: XmlNode): void {
  const [sourceName = ''] = Object.keys(node);
  const tagName = sourceName.toLowerCase();
  const child = createElement(node[sourceName] ?? [], node[':@']);
  const siblings = getChildren(parent, tagName);
  siblings.push(child);
  parent.children.set(tagName, siblings);
  parent.text += tagName === 'br' ? '\n' : child.text;
}
