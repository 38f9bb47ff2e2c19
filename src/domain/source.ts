import { z } from 'zod';

const commonFields = {
  id: z.string(),
  name: z.string(),
  host: z.string(),
  includeSubdirectories: z.boolean(),
  createdAt: z.number(),
};

const httpSourceSchema = z.object({
  ...commonFields,
  mode: z.literal('http'),
  /** Ends with a slash and never contains credentials. */
  baseUrl: z.string(),
  /** The credentials themselves are in the secret store. */
  hasCredentials: z.boolean(),
});

const dlnaSourceSchema = z.object({
  ...commonFields,
  mode: z.literal('dlna'),
  deviceUdn: z.string(),
  /** The server's own name. It identifies a server whose UDN has changed. */
  friendlyName: z.string(),
  descriptionUrl: z.string(),
  /** See `encodeContainerPath`. The root container is the empty string. */
  pinnedPath: z.string().optional(),
  pinnedContainerId: z.string().optional(),
});

export const sourceSchema = z.discriminatedUnion('mode', [
  httpSourceSchema,
  dlnaSourceSchema,
]);

export type HttpSource = z.infer<typeof httpSourceSchema>;
export type DlnaSource = z.infer<typeof dlnaSourceSchema>;
export type Source = z.infer<typeof sourceSchema>;

/** A DLNA source has no library until one of its containers is pinned. */
export function hasLibrary(source: Source): boolean {
  return source.mode === 'http' || source.pinnedPath !== undefined;
}
