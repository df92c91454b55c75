import { z } from 'zod';
import { id, linkToken } from '../fields';
import { mediaKinds } from '../vocabulary';

export const mediaKind = z.enum(mediaKinds);

export const uploadParts = z.object({
  kind: mediaKind,
  file: z.file(),
  poster: z.file().optional().meta({ description: 'A frame of the video, for its thumbnail' }),
});

export const uploadedMedia = z.object({
  mediaPath: z.string(),
  thumbPath: z.string(),
  /** Signed for the uploader. */
  mediaUrl: z.string(),
  thumbUrl: z.string(),
  kind: mediaKind,
  width: z.int(),
  height: z.int(),
});
export type UploadedMedia = z.infer<typeof uploadedMedia>;

/** What the server writes into a media URL, in place of a token. */
export const mediaCredentials = z
  .object({ session: id, signature: linkToken, requestId: id, share: linkToken })
  .partial();
export type MediaCredentials = z.output<typeof mediaCredentials>;
