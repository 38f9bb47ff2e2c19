import fc from 'fast-check';
import { XMLValidator } from 'fast-xml-parser';
import { createMalformedTextArbitrary } from '@test/support/upnp/malformedText';
import { isWellFormedXml } from './isWellFormedXml';

test.each([
  '<movie><ti<b/>tle>Alien</title></movie>',
  '<movie>&am<b/>p;</movie>',
  '<movie><id type="a" type="b">1</id></movie>',
  '<movie><title>Alien</Title></movie>',
])('rejects %s', xml => {
  expect(isWellFormedXml(xml)).toBe(false);
});

test('agrees with the validator on edited content', () => {
  const contentArbitrary = createMalformedTextArbitrary(
    '<id type="imdb">A &amp; B</id><tag/><actor><name>C</name></actor>',
  );

  fc.assert(
    fc.property(contentArbitrary, content => {
      const xml = `<movie>${content}</movie>`;
      expect(isWellFormedXml(xml)).toBe(XMLValidator.validate(xml) === true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
