import { parseHttpUrl } from './httpUrl';

test('resolves a relative reference against the base URL', () => {
  expect(parseHttpUrl('poster.jpg', 'http://nas/films/')?.href).toBe(
    'http://nas/films/poster.jpg',
  );
});

test.each(['file:///poster.jpg', 'smb://nas/a.jpg', 'data:,x', 'poster.jpg'])(
  'rejects %s',
  reference => {
    expect(parseHttpUrl(reference)).toBeUndefined();
  },
);
