import { z } from 'zod';

export const settingsSchema = z.object({
  /** A language tag such as "de-DE". Without one, the device's language applies. */
  language: z.string().optional(),
  cacheLimitMb: z.number(),
  sortOrder: z.enum(['title', 'year', 'recentlyAdded']),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SortOrder = Settings['sortOrder'];

export const DEFAULT_SETTINGS: Settings = {
  cacheLimitMb: 500,
  sortOrder: 'title',
};
