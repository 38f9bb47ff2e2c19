import { execFile } from 'node:child_process';
import {
  respondWith,
  startDirectoryServer,
} from '@test/support/httpDirectory/startDirectoryServer';

function runScan(...commandArguments) {
  return new Promise(resolve => {
    execFile(
      process.execPath,
      ['--import', 'tsx', 'dev/scanSource.ts', ...commandArguments],
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test('prints the films of an HTTP directory sorted by relativePath', async () => {
  const { baseUrl } = await startDirectoryServer({
    'Heat.1995.mkv': '',
    'Alien/Alien.1979.mp4': '',
    'Alien/movie.nfo':
      '<movie><runtime>117</runtime><genre>Horror</genre><plot>Test plot</plot></movie>',
    'Alien/poster.jpg': '',
  });

  const { stdout } = await runScan(baseUrl);

  expect(JSON.parse(stdout)).toEqual([
    {
      relativePath: 'Alien/Alien.1979.mp4',
      streamUrl: `${baseUrl}Alien/Alien.1979.mp4`,
      title: 'Alien',
      year: 1979,
      runtimeMin: 117,
      genres: ['Horror'],
      plot: 'Test plot',
      posterUri: `${baseUrl}Alien/poster.jpg`,
      backdropUri: null,
    },
    expect.objectContaining({ relativePath: 'Heat.1995.mkv', title: 'Heat' }),
  ]);
});

test('prints the cause of a failure and exits with 1', async () => {
  const { baseUrl } = await startDirectoryServer({ '': respondWith(401) });

  expect(await runScan(baseUrl.replace('//', '//viewer:secret@'))).toEqual({
    exitCode: 1,
    stdout: '',
    stderr:
      'The server’s login is missing or wrong. Check the user name and password.\nUnsuccessful HTTP response: status=401\n',
  });
});

test.each([[[]], [['--dlna']]])(
  'prints the usage for the arguments %j',
  async commandArguments => {
    expect(await runScan(...commandArguments)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Usage:/),
    });
  },
);
