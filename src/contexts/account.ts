import type { Account } from '@/store/openAccount';
import type { SessionActions } from '@/store/session';

import { requiredContext } from './requiredContext';

export const [AccountContext, useAccount] = requiredContext<
  Account & Pick<SessionActions, 'signOut'>
>('The account');
