import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import type { ScannedFile } from '@/domain/film';
import { formatCount } from '@/domain/formatting';
import { parseFilmPath } from '@/domain/parseFilmPath';
import type { RequestState } from '@/hooks/useRequest';
import { FailureNotice } from './FailureNotice';

const SAMPLE_TITLE_COUNT = 3;

interface TestNoticeProps {
  request: RequestState<ScannedFile[]>;
  hasCredentials: boolean;
}

export function TestNotice({
  request,
  hasCredentials,
}: TestNoticeProps): ReactNode {
  switch (request.status) {
    case 'idle':
      return null;
    case 'pending':
      return (
        <Notice
          title="Reading the folder…"
          message="A sleeping NAS can take 20 seconds to wake."
        />
      );
    case 'failed':
      return (
        <FailureNotice
          failure={request.failure}
          hasCredentials={hasCredentials}
        />
      );
    case 'succeeded':
      return <FilesNotice files={request.result} />;
  }
}

function FilesNotice({ files }: { files: ScannedFile[] }): ReactNode {
  if (files.length === 0) {
    return (
      <Notice
        icon="folder-alert-outline"
        tone="warning"
        title="No .mp4, .m4v or .mkv files here."
        message="Check that this is the right folder."
      />
    );
  }

  const titles = files
    .slice(0, SAMPLE_TITLE_COUNT)
    .map(file => parseFilmPath(file.relativePath).parsedTitle)
    .join(', ');
  const otherCount = files.length - SAMPLE_TITLE_COUNT;
  return (
    <Notice
      icon="check-circle"
      tone="success"
      title={`Found ${formatCount(files.length, 'film')}`}
      message={otherCount > 0 ? `${titles} and ${otherCount} more` : titles}
    />
  );
}
