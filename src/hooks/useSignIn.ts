import { emailSchema, signInCodeSchema, type SignInReply } from '@mistmark/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';

import { API_URL } from '@/services/apiUrl';
import { createBackend, describeFailure } from '@/services/backend';

const backend = createBackend({ baseURL: API_URL });

function checked(schema: z.ZodType<string>, text: string): string {
  const result = schema.safeParse(text);
  if (!result.success) throw new Error(result.error.issues[0]?.message);
  return result.data;
}

function explained(cause: unknown): never {
  throw new Error(describeFailure(cause), { cause });
}

interface SignInFlow {
  /** The address that a code has gone to. */
  sentTo: string | null;
  isBusy: boolean;
  error: string | undefined;
  sendCode(email: string, onSent?: () => void): void;
  submitCode(code: string): void;
  clearError(): void;
  startAgain(): void;
}

export function useSignIn(onSignedIn: (reply: SignInReply) => Promise<void>): SignInFlow {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (step: () => Promise<void>) => step(),
  });

  return {
    sentTo,
    isBusy: isPending,
    error: error?.message,
    sendCode: (typed, onSent) =>
      mutate(async () => {
        const email = checked(emailSchema, typed);
        await backend.requestCode(email).catch(explained);
        setSentTo(email);
        onSent?.();
      }),
    submitCode: (code) =>
      mutate(async () =>
        onSignedIn(
          await backend.signIn(sentTo ?? '', checked(signInCodeSchema, code)).catch(explained),
        ),
      ),
    clearError: () => error && reset(),
    startAgain() {
      reset();
      setSentTo(null);
    },
  };
}
