import { z } from 'zod';

/** What is played: a film, a film's download, or a kept file that has no film. */
export const playbackItemSchema = z.object({
  filmId: z.string().optional(),
  localPath: z.string().optional(),
  mimeType: z.string(),
  title: z.string(),
  year: z.number().optional(),
  posterUri: z.string().optional(),
  backdropUri: z.string().optional(),
});

export type PlaybackItem = z.infer<typeof playbackItemSchema>;
