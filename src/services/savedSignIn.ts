import { signInReplySchema, type SignInReply } from '@mistmark/domain';

import { storage } from './storage';
import { tokenVault } from './tokenVault';

// The keychain outlives an uninstall and app storage does not, so this marks a token as this install's.
const INSTALL_MARK = 'has-signed-in';

/** Rejects while the keychain is locked, which is not the same as being signed out. */
export async function readSavedSignIn(): Promise<SignInReply | null> {
  const [mark] = await storage.readAll(INSTALL_MARK);
  const saved = mark ? await tokenVault.read() : null;
  return saved === null ? null : signInReplySchema.parse(JSON.parse(saved));
}

/** The token and its user are one entry, so a token can never open another user's store. */
export async function saveSignIn(signIn: SignInReply): Promise<void> {
  await tokenVault.write(JSON.stringify(signIn));
  await storage.writeAll([[INSTALL_MARK, 'true']]);
}
