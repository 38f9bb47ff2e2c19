import { z } from 'zod';

export const filmUserDataSchema = z.object({
  highlighted: z.boolean().optional(),
  /** The movie database id that the viewer chose with Fix match. */
  manualMatchId: z.string().optional(),
  watched: z.boolean().optional(),
  /** The resume position. `durationSec` and `playedAt` are set with it. */
  positionSec: z.number().optional(),
  durationSec: z.number().optional(),
  playedAt: z.number().optional(),
});

export type FilmUserData = z.infer<typeof filmUserDataSchema>;

export interface FilmMove {
  oldFilmId: string;
  newFilmId: string;
}
