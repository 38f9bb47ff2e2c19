import { XMLValidator } from 'fast-xml-parser';

/** A well-formed element without children, and the white space after it. */
const LEAF_ELEMENT =
  /<([a-z]\w*)(?: ([a-z]+)="[^"<>&]*"(?![^<>]* \2=)){0,5}(?: ?\/>|>[^<>&]*(?:&(?:[a-z]{2,4}|#\d+);[^<>&]*)*<\/\1>)\s*/g;

/** Valid as text but not in a name, so that a fault around a replaced element remains one. */
const PLACEHOLDER = '*';

/** The depth of movie/fileinfo/streamdetails/video/codec. */
const PASS_COUNT = 5;

/**
 * The validator reads one character at a time, which is slow without a JIT.
 * It therefore receives only what `LEAF_ELEMENT` cannot accept, level by level.
 */
export function isWellFormedXml(xml: string): boolean {
  let remainder = xml;
  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
    remainder = remainder.replace(LEAF_ELEMENT, PLACEHOLDER);
  }
  return remainder === PLACEHOLDER || XMLValidator.validate(remainder) === true;
}
