import { z } from 'zod';

/** `error` is a stable code for programs; `message` is for people. */
export const errorReplySchema = z.object({ error: z.string(), message: z.string() });
export type ErrorReply = z.infer<typeof errorReplySchema>;
