import { z } from 'zod';

/** What `GET /setup/details` tells a device about the ways to this server. */
export const setupDetails = z.object({
  /** The main port, at the server's address on the shop's network. Null if it listens on none. */
  networkUrl: z.string().nullable(),
  /** HTTPS under the server's own authority, whose SHA-256 `fingerprint` is. */
  https: z.object({ tillUrl: z.string(), fingerprint: z.string() }).nullable(),
  /** This very call came that way, so a device that does not trust the authority yet cannot follow it. */
  overOwnHttps: z.boolean(),
});
export type SetupDetails = z.infer<typeof setupDetails>;
