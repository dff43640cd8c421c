import { z } from 'zod';

/** The URL parameters of the preview. */
const previewOptionsSchema = z.object({
  /** Fills an empty notebook with the sample restaurants, or with a number of generated reviews. */
  notebook: z.union([z.enum(['empty', 'sample']), z.coerce.number().int()]).optional(),
  /** The real server, or the AI stand-in in one of its behaviours. */
  ai: z.enum(['server', 'canned', 'delay', '503', '400']).default('server'),
  microphone: z.enum(['browser', 'denied', 'silent', 'synthetic']).default('browser'),
  storage: z.enum(['normal', 'full', 'unreadable', 'stalled']).default('normal'),
  fontScale: z.coerce.number().positive().default(1),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(search: string): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(search)));
}
