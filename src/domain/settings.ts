import { z } from 'zod';

export const SORT_ORDERS = ['title', 'year', 'recentlyAdded'] as const;

export const settingsSchema = z.object({
  /** A language tag such as "de-DE". Without one, the device's language applies. */
  language: z.string().optional(),
  cacheLimitMb: z.number(),
  sortOrder: z.enum(SORT_ORDERS),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SortOrder = Settings['sortOrder'];

export const DEFAULT_SETTINGS: Settings = {
  cacheLimitMb: 500,
  sortOrder: 'title',
};
