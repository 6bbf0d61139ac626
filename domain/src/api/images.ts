import { z } from 'zod';

import { idSchema } from '../records/fields';

/** Without a photoId, a call is about whichever photo the stored card names. */
export const imageQuerySchema = z.object({ photoId: idSchema.optional() });

export const imageReplySchema = z.object({ imageKey: z.string().min(1) });
export type ImageReply = z.infer<typeof imageReplySchema>;
