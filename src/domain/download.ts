import { z } from 'zod';
import { BYTES_PER_MB } from './limits';

/** The space that must remain free after a download. */
export const RESERVED_BYTES = 100 * BYTES_PER_MB;

export const downloadSchema = z.object({
  id: z.string(),
  filmId: z.string(),
  /** Relative to the downloads directory, because the iOS container moves on update. */
  localPath: z.string(),
  /** 0 until the size is known. */
  totalBytes: z.number(),
  doneBytes: z.number(),
  state: z.enum(['queued', 'running', 'done', 'failed', 'cancelled']),
  error: z.string().optional(),
  // A download outlives its film, so it keeps what the Downloads page shows.
  title: z.string(),
  year: z.number().optional(),
  posterUri: z.string().optional(),
});

export type Download = z.infer<typeof downloadSchema>;

export function isActiveDownload({ state }: Download): boolean {
  return state === 'queued' || state === 'running';
}
