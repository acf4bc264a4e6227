import { z } from 'zod';

/** The organization's id, the content's SHA-256 and the kind of file. */
export const mediaKeySchema = z
  .string()
  .regex(/^[0-9a-f-]{36}\/[0-9a-f]{64}\.(jpg|thumb\.jpg|glb|pdf)$/, 'Not a media key');

/** Where the AI saw the defect, in fractions of the photo's width and height from its top left. */
export const boxSchema = z.object({
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
  width: z.number().positive().max(1),
  height: z.number().positive().max(1),
});
export type Box = z.infer<typeof boxSchema>;

/** The URLs are signed, expire, and are relative to the server's address. */
export const photoSchema = z.object({
  key: z.string(),
  url: z.string(),
  thumbnailUrl: z.string(),
  box: boxSchema.nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

export const uploadedMediaSchema = z.object({ key: mediaKeySchema });
