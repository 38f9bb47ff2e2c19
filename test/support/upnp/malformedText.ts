import fc from 'fast-check';

const MARKUP_FRAGMENTS = [
  ...'< > </ /> <? ?> <! <!-- --> <![CDATA[ ]]> [ = " \' & &#0; &#xD800;'.split(
    ' ',
  ),
  ...['<script>', '<script ', '<style>', '<style', '<item>', '</item>', '\r\n'],
];

const fragment = fc.oneof(
  fc.constantFrom(...MARKUP_FRAGMENTS),
  fc.string({ unit: 'binary', maxLength: 4 }),
);

/** Generates `validText` with insertions, deletions and truncations, and unrelated markup. */
export function createMalformedTextArbitrary(validText) {
  const edit = fc.record({
    index: fc.nat(validText.length),
    deleteCount: fc.constantFrom(0, 0, 0, 1, 10, Infinity),
    insertion: fragment,
  });
  return fc.oneof(
    fc.array(fragment, { maxLength: 30 }).map(parts => parts.join('')),
    fc
      .array(edit, { maxLength: 3 })
      .map(edits => edits.reduce(applyEdit, validText)),
  );
}

function applyEdit(text, { index, deleteCount, insertion }) {
  return text.slice(0, index) + insertion + text.slice(index + deleteCount);
}
