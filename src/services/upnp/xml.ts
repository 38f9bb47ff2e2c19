import { parse, type TNode } from 'txml/txml';
import { ServiceError } from '@/domain/failure';

export type XmlElement = TNode;

// txml loops for ever on a <script> or <style> element that has no end tag.
// This suffix ends an open start tag and supplies both, outside the root element.
const END_TAG_SENTINEL = '><!--</script></style>-->';

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&apos;',
  '\t': '&#9;',
  '\n': '&#10;',
  '\r': '&#13;',
};

/** Escapes `text` for an element or an attribute, and drops the characters that XML 1.0 forbids. */
export function escapeXml(text: string): string {
  return text.replace(
    /[&<>"'\u0000-\u001f\ud800-\udfff\ufffe\uffff]/gu,
    character => ENTITIES[character] ?? '',
  );
}

/**
 * Returns the root element, or throws `invalidResponse` unless it is a complete
 * `rootName`. A bare "&" and an undeclared prefix are accepted, as devices send both.
 */
export function parseXml(xml: string, rootName: string): XmlElement {
  const root = parseNodes(xml).find(node => isElementNamed(node, rootName));
  if (!root || isTruncated(xml, root)) {
    throw new ServiceError(
      { kind: 'invalidResponse' },
      `Not a complete XML document: rootName=${rootName}, length=${xml.length}`,
    );
  }
  return root;
}

/** `localName` is the element's name without a prefix, since every device chooses its own prefixes. */
export function findChild(
  parent: XmlElement | undefined,
  localName: string,
): XmlElement | undefined {
  return parent?.children.find(node => isElementNamed(node, localName));
}

export function findChildren(
  parent: XmlElement | undefined,
  localName: string,
): XmlElement[] {
  return parent?.children.filter(node => isElementNamed(node, localName)) ?? [];
}

export function listChildren(parent: XmlElement): XmlElement[] {
  return parent.children.filter(node => typeof node !== 'string');
}

export function getLocalName({ tagName }: XmlElement): string {
  return tagName.slice(tagName.indexOf(':') + 1);
}

/** Returns the text directly inside `element`, with its white space. */
export function getText(element: XmlElement | undefined): string {
  return (
    element?.children.filter(node => typeof node === 'string').join('') ?? ''
  );
}

/** Returns the trimmed text of the child `localName`, or the empty string. */
export function getChildText(
  parent: XmlElement | undefined,
  localName: string,
): string {
  return getText(findChild(parent, localName)).trim();
}

function parseNodes(xml: string): (XmlElement | string)[] {
  try {
    return parse(xml + END_TAG_SENTINEL, {
      decodeEntities: true,
      keepWhitespace: true,
      selfClosingTags: [],
    });
  } catch {
    return [];
  }
}

/** txml closes every open element at the end of its input, without an error. */
function isTruncated(xml: string, root: XmlElement): boolean {
  return !root.selfClosed && xml.lastIndexOf(`</${root.tagName}`) === -1;
}

function isElementNamed(
  node: XmlElement | string,
  localName: string,
): node is XmlElement {
  return typeof node !== 'string' && getLocalName(node) === localName;
}
