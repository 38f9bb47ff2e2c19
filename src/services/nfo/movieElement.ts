import { XMLParser, XMLValidator } from 'fast-xml-parser';

/**
 * A node as fast-xml-parser returns it with `preserveOrder`: text, or an
 * element whose children are stored under its tag name.
 */
export type XmlNode = {
  '#text'?: string;
  ':@'?: Record<string, string>;
} & { [tagName: string]: XmlNode[] | undefined };

export interface XmlElement {
  attributes: Record<string, string | undefined>;
  children: XmlNode[];
}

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
  transformTagName: tagName => tagName.toLowerCase(),
});

/** Returns the children of the <movie> element `xml`, or undefined if it is malformed. */
export function parseMovieElement(xml: string): XmlNode[] | undefined {
  // The parser alone returns partial data for most malformed input.
  if (XMLValidator.validate(xml) !== true) return undefined;
  try {
    return findElements(parser.parse(xml), 'movie')[0]?.children;
  } catch {
    // The parser rejects some valid XML, such as elements nested 100 deep.
    return undefined;
  }
}

export function findElements(nodes: XmlNode[], tagName: string): XmlElement[] {
  return nodes
    .filter(node => tagName in node)
    .map(node => ({
      attributes: node[':@'] ?? {},
      children: node[tagName] ?? [],
    }));
}

/** Returns the non-empty texts of the elements with these names, in the order of `tagNames`. */
export function findTexts(nodes: XmlNode[], ...tagNames: string[]): string[] {
  return tagNames
    .flatMap(tagName => findElements(nodes, tagName))
    .map(getText)
    .filter(Boolean);
}

export function getText({ children }: XmlElement): string {
  return joinText(children).trim();
}

function joinText(nodes: XmlNode[]): string {
  return nodes
    .map(node => {
      const [tagName = ''] = Object.keys(node);
      if (tagName === 'br') return '\n';
      return node['#text'] ?? joinText(node[tagName] ?? []);
    })
    .join('');
}
