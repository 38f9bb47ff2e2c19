import { z } from 'zod';
import { playbackItemSchema } from './playbackItem';

const castDeviceSchema = z.object({
  id: z.string(),
  protocol: z.enum(['googleCast', 'dlna']),
  name: z.string(),
  /** A host name or IP address, without a port. */
  host: z.string(),
  modelName: z.string().optional(),
  /** Set for DLNA renderers. */
  descriptionUrl: z.string().optional(),
});

/** What the app needs in order to rejoin a receiver after a relaunch. */
export const savedCastSchema = z.object({
  device: castDeviceSchema,
  item: playbackItemSchema,
  streamUrl: z.string(),
});

export type CastDevice = z.infer<typeof castDeviceSchema>;
export type SavedCast = z.infer<typeof savedCastSchema>;
