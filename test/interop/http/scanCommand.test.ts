import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createTemporaryDirectory, generateVideo } from '../support/mediaFiles';
import { startMinidlna } from '../support/startMinidlna';

test('the scan command prints the films of a DLNA container', async () => {
  const video = generateVideo();
  const { descriptionUrl } = await startMinidlna(
    createTemporaryDirectory({
      'Films/Alien.1979.mp4': video,
      'Home/Birthday.mp4': video,
    }),
  );

  const { stdout } = await promisify(execFile)('npm', [
    ...['run', '--silent', 'scan', '--'],
    ...['--dlna', descriptionUrl, 'Browse Folders', 'Films'],
  ]);

  expect(JSON.parse(stdout)).toMatchObject([
    { relativePath: 'Alien.1979.mp4', title: 'Alien', year: 1979 },
  ]);
});
