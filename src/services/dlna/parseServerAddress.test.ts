import { parseServerAddress } from './parseServerAddress';

test.each([
  ['192.168.1.20', 'http://192.168.1.20/'],
  [' 192.168.1.20:8200\n', 'http://192.168.1.20:8200/'],
  ['192. 168. 1. 20 : 8200', 'http://192.168.1.20:8200/'],
  ['192,168,1,20', 'http://192.168.1.20/'],
  ['192.168.001.020', 'http://192.168.1.20/'],
  ['192.168.1.20.', 'http://192.168.1.20/'],
  ['nas:8200', 'http://nas:8200/'],
  ['Http://NAS.local:8200/', 'http://nas.local:8200/'],
  ['[fd00::1]:8200', 'http://[fd00::1]:8200/'],
  ['nas:8200/rootDesc.xml', 'http://nas:8200/rootDesc.xml'],
  ['https://nas/d?content=uuid:1', 'https://nas/d?content=uuid:1'],
])('reads %j as %s', (address, expected) => {
  expect(parseServerAddress(address).url.href).toBe(expected);
});

test('keeps a typed port that is the default of the scheme', () => {
  expect(parseServerAddress('nas:80').port).toBe(80);
});

test.each([
  '',
  'my nas',
  '8200',
  '192.168.1',
  '192.168.1.300',
  'nas:99999',
  'http://',
  'smb://nas/films',
  'http://user:secret@nas/',
])('rejects %j', address => {
  expect(() => parseServerAddress(address)).toThrow(
    expect.objectContaining({ failure: { kind: 'invalidUrl' } }),
  );
});
