import type { Download } from '@/domain/download';
import {
  formatBytes,
  formatTimeLeft,
  joinCaptionParts,
} from '@/domain/formatting';
import { selectDownloadProgress } from '@/store/downloads/statusSlice';
import { useAppSelector } from './useAppStore';

interface DownloadStatus {
  description: string;
  /** From 0 to 1. Present while the download runs. */
  progress?: number;
}

export function useDownloadStatus(download: Download): DownloadStatus {
  const liveProgress = useAppSelector(state =>
    selectDownloadProgress(state, download.id),
  );
  const size = download.totalBytes && formatBytes(download.totalBytes);

  switch (download.state) {
    case 'queued':
      return { description: joinCaptionParts(['Waiting', size]) };
    case 'running':
      return getRunningStatus(liveProgress ?? download);
    case 'done':
      return { description: joinCaptionParts([download.year, size]) };
    default:
      return { description: download.error ?? '' };
  }
}

function getRunningStatus(progress: {
  doneBytes: number;
  totalBytes: number;
  remainingSec?: number;
}): DownloadStatus {
  const { doneBytes, totalBytes, remainingSec } = progress;
  if (doneBytes === 0) return { description: 'Starting…', progress: 0 };
  if (totalBytes === 0)
    return { description: formatBytes(doneBytes), progress: 0 };

  return {
    description: joinCaptionParts([
      `${formatBytes(doneBytes)} of ${formatBytes(totalBytes)}`,
      remainingSec && formatTimeLeft(remainingSec),
    ]),
    progress: doneBytes / totalBytes,
  };
}
