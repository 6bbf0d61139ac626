import type { SignInReply } from '@mistmark/domain';
import { Platform } from 'react-native';

import { readSavedSignIn, saveSignIn } from '@/services/savedSignIn';
import { storage } from '@/services/storage';
import { storeClaim } from '@/services/storeClaim';
import { tokenVault } from '@/services/tokenVault';

import { openAccount, type Account } from './openAccount';
import { setAsideDamage } from './persistence/setAsideDamage';
import { forgetSynced } from './sync/queue';

export type SessionState =
  | { status: 'opening' }
  | { status: 'inAnotherTab' }
  | { status: 'unreadable'; reason: string; isDamaged: boolean }
  /** `expiredEmail` is set when the server ended the session, rather than the grower. */
  | { status: 'signedOut'; expiredEmail?: string }
  | { status: 'open'; account: Account };

export interface SessionActions {
  open(options?: { takeOver?: boolean; repair?: boolean }): Promise<void>;
  signIn(reply: SignInReply): Promise<void>;
  signOut(): Promise<void>;
  close(): void;
}

export const MAY_BE_SHARED: boolean = Platform.OS === 'web';

/** Decides whose store is open, and tells `show` at each turn. */
export function createSession(show: (state: SessionState) => void): SessionActions {
  let current: Account | null = null;
  // Counts openings and losses, so that a slow opening cannot finish after it has been overtaken.
  let turn = 0;

  function detach(): Account | null {
    const account = current;
    current = null;
    account?.sync.stop();
    return account;
  }

  function close(): void {
    turn += 1;
    detach()?.close();
  }

  function onLost(): void {
    close();
    show({ status: 'inAnotherTab' });
  }

  /** Signs out even when a step fails, as one may on a full disk or a locked keychain. */
  async function leave(account: Account | null, expiredEmail?: string): Promise<void> {
    await Promise.allSettled([tokenVault.clear(), account?.written()]);
    account?.close();
    show({ status: 'signedOut', expiredEmail });
  }

  const open: SessionActions['open'] = async ({ takeOver = false, repair = false } = {}) => {
    const thisTurn = (turn += 1);
    show({ status: 'opening' });
    try {
      if (!(await storeClaim.request({ takeOver, onLost })))
        return show({ status: 'inAnotherTab' });
      const saved = await readSavedSignIn();
      if (!saved) return show({ status: 'signedOut' });
      if (repair) await setAsideDamage(storage, saved.user.id, new Date());

      const account: Account = await openAccount(
        saved,
        () => current === account && leave(detach(), saved.user.authSubject),
      );
      if (thisTurn === turn) return show({ status: 'open', account: (current = account) });
      account.sync.stop();
      account.close();
    } catch (error) {
      const isDamaged = error instanceof SyntaxError;
      show({
        status: 'unreadable',
        isDamaged,
        reason: isDamaged ? 'Part of what is stored is damaged.' : (error as Error).message,
      });
    }
  };

  return {
    open,
    close,
    async signIn(reply) {
      await saveSignIn(reply);
      await open();
    },
    async signOut() {
      const account = detach();
      show({ status: 'opening' });
      // With no signal the token cannot be revoked, but it is forgotten here and lapses unused.
      void Promise.allSettled([account?.backend.signOut()]);
      if (MAY_BE_SHARED) await Promise.allSettled([account?.store.dispatch(forgetSynced())]);
      await leave(account);
    },
  };
}
