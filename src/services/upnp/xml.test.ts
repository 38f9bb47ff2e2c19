import { escapeXml, getChildText, parseXml } from './xml';

test.each([
  ['a byte order mark', '\ufeff<?xml version="1.0"?><a><b>x</b></a>', 'x'],
  ['undeclared prefixes', '<p:a><q:b>x</q:b></p:a>', 'x'],
  ['a bare ampersand', '<a><b>x & y</b></a>', 'x & y'],
  ['numeric references', '<a><b>&#34;&#xE9;</b></a>', '"é'],
  ['an escaped entity', '<a><b>&amp;amp;</b></a>', '&amp;'],
  ['CDATA', '<a><b>x <![CDATA[<script>&amp;]]></b></a>', 'x <script>&amp;'],
  ['an element that is void in HTML', '<a><link>y</link><b>x</b></a>', 'x'],
  ['trailing bytes', '<a><b>x</b></a>\r\n\0', 'x'],
])('reads a document with %s', (_, xml, expected) => {
  expect(getChildText(parseXml(xml, 'a'), 'b')).toBe(expected);
});

test.each([
  ['an empty body', ''],
  ['another root element', '<html><body>Log in</body></html>'],
  ['a truncated document', '<a><b>x</b>'],
  ['mismatched tags', '<a><b>x</c></a>'],
  ['a script without an end tag', 'Please log in <script>'],
  ['an unfinished style tag', 'Please log in <style '],
  ['nesting beyond the stack size', '<a>'.repeat(100_000)],
])('rejects %s', (_, xml) => {
  expect(() => parseXml(xml, 'a')).toThrow(
    expect.objectContaining({ failure: { kind: 'invalidResponse' } }),
  );
});

test('escapes markup and line breaks', () => {
  expect(escapeXml(`<a b="c">'&amp;\r\n🎬`)).toBe(
    '&lt;a b=&quot;c&quot;&gt;&apos;&amp;amp;&#13;&#10;🎬',
  );
});

test('drops the characters that XML forbids', () => {
  expect(escapeXml('a\0\u001b\ud800\uffffb')).toBe('ab');
});
