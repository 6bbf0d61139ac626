import { z } from 'zod';

import { idSchema, instantSchema, optional } from '../records/fields';

export const SIGN_IN_CODE = { digits: 8, lifetimeMinutes: 10, tries: 5 } as const;

const EMAIL_MESSAGE = 'Enter an email address such as name@example.com';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

/** People paste codes with spaces and type them with a dash. */
export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`),
    `Enter the ${SIGN_IN_CODE.digits} digits from the email`,
  );

export const codeRequestSchema = z.object({ email: emailSchema });
export const signInRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const userSchema = z.object({
  id: idSchema,
  /** The account's email address. */
  authSubject: z.string(),
  displayName: optional(z.string()),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const signInReplySchema = z.object({ token: z.string().min(1), user: userSchema });
export type SignInReply = z.infer<typeof signInReplySchema>;
