import { parseSourceAddress } from './parseSourceAddress';

test.each([
  ['http://nas/films/', 'http://nas/films/'],
  ['  http://nas/films/\n', 'http://nas/films/'],
  ['HTTPS://NAS/Films/', 'https://nas/Films/'],
  ['http://nas/films', 'http://nas/films/'],
  ['http://nas//films//', 'http://nas/films/'],
  ['http://nas\\films', 'http://nas/films/'],
  ['http://nas:8080', 'http://nas:8080/'],
  ['http://nas:80/', 'http://nas/'],
  ['http://[fd00::1]:8080/films', 'http://[fd00::1]:8080/films/'],
  ['http://nas/Vidéos HD', 'http://nas/Vid%C3%A9os%20HD/'],
  ['http://nas/Vid%C3%A9os%20HD/', 'http://nas/Vid%C3%A9os%20HD/'],
  ['http://nas/Vid%c3%a9os%20HD/', 'http://nas/Vid%C3%A9os%20HD/'],
  ['http://nas/100% kids', 'http://nas/100%25%20kids/'],
  ['http://nas/films/?C=M;O=D', 'http://nas/films/'],
  ['http://nas?sort=size', 'http://nas/'],
  ['http://nas/films/#top', 'http://nas/films/'],
  ['http://nas:8080/films@home/', 'http://nas:8080/films@home/'],
])('reads %j as %s', (text, baseUrl) => {
  expect(parseSourceAddress(text)).toEqual({ baseUrl });
});

test.each([
  '',
  'nas/films',
  'smb://nas/films',
  'file:///films',
  'http://',
  'http://my nas/films',
  'http://nas:99999/',
  'http://viewer:secret@',
])('rejects %j', text => {
  expect(parseSourceAddress(text)).toBeUndefined();
});

test.each([
  ['viewer:secret', 'viewer', 'secret'],
  ['viewer', 'viewer', ''],
  ['viewer:p%40ss', 'viewer', 'p@ss'],
  ['viewer:p@ss', 'viewer', 'p@ss'],
  ['viewer:p@ss#1', 'viewer', 'p@ss#1'],
  ['viewer:1234#a?b', 'viewer', '1234#a?b'],
  ['viewer:a/b', 'viewer', 'a/b'],
  ['viewer:a:b c', 'viewer', 'a:b c'],
  ['viewer:100%', 'viewer', '100%'],
  ['viewer@example.com:clé', 'viewer@example.com', 'clé'],
])(
  'separates the credentials %s from the URL',
  (userInfo, username, password) => {
    expect(parseSourceAddress(`http://${userInfo}@nas:8080/a@b`)).toEqual({
      baseUrl: 'http://nas:8080/a@b/',
      credentials: { username, password },
    });
  },
);
