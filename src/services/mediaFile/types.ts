import type { MediaFormat } from '@/domain/mediaFormat';
import type { RemoteFile } from '../http/types';

/** Reads facts about a video file without transferring it. */
export interface MediaFileClient {
  /** Resolves with undefined if the server does not state the size. */
  fetchFileSize(
    file: RemoteFile,
    signal?: AbortSignal,
  ): Promise<number | undefined>;
  fetchMediaFormat(
    file: RemoteFile,
    signal?: AbortSignal,
  ): Promise<MediaFormat>;
}
