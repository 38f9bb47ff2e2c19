import type { MediaFormat } from '@/domain/mediaFormat';
import type { RemoteFile } from '@/services/http/types';
import type { MediaFileClient } from '@/services/mediaFile/types';
import { FaultInjector } from './faultInjector';

/** Reports DTS audio for every .mkv file, so that the demo shows the format warning. */
export class FakeMediaFileClient
  extends FaultInjector
  implements MediaFileClient
{
  sizeBytes: number | undefined = 2_000_000_000;
  readonly probedUrls: string[] = [];

  async fetchFileSize(
    _file: RemoteFile,
    signal?: AbortSignal,
  ): Promise<number | undefined> {
    await this.applyFaults(signal);
    return this.sizeBytes;
  }

  async fetchMediaFormat(
    { url }: RemoteFile,
    signal?: AbortSignal,
  ): Promise<MediaFormat> {
    this.probedUrls.push(url);
    await this.applyFaults(signal);
    const audioCodec = url.endsWith('.mkv') ? 'DTS' : 'AAC';
    return { width: 1920, height: 800, videoCodec: 'H.264', audioCodec };
  }
}
