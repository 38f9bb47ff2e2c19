import { createDefaultName, describeSource } from './describeSource';

test.each([
  [
    { mode: 'http', baseUrl: 'http://nas:81/Vid%C3%A9os/' },
    'HTTP · nas:81/Vidéos/',
  ],
  [{ mode: 'dlna', pinnedPath: '/Video/Films' }, 'DLNA · Video › Films'],
  [{ mode: 'dlna', pinnedPath: '' }, 'DLNA · Home'],
  [{ mode: 'dlna' }, 'DLNA · No folder pinned'],
])('describes %j as "%s"', (source, expected) => {
  expect(describeSource(source)).toBe(expected);
});

test.each([
  ['http://nas/media/kids%20films/', 'Kids films'],
  ['http://nas:8080/', 'nas'],
])('names the source at %s "%s"', (baseUrl, expected) => {
  expect(createDefaultName(baseUrl)).toBe(expected);
});
