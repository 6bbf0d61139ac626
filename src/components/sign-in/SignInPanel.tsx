import { SIGN_IN_CODE, type SignInReply } from '@mistmark/domain';
import { useState, type ReactNode } from 'react';

import { Button, FieldRow, Notice, Panel, Text, TextField } from '@/components/ui';
import { useShowToast } from '@/contexts/toasts';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSignIn } from '@/hooks/useSignIn';

interface Props {
  expiredEmail?: string;
  onSignedIn(reply: SignInReply): Promise<void>;
}

export function SignInPanel({ expiredEmail, onSignedIn }: Props): ReactNode {
  const { sentTo, isBusy, error, sendCode, submitCode, clearError, startAgain } =
    useSignIn(onSignedIn);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [code, setCode] = useState('');
  const isOnline = useIsOnline();
  const showToast = useShowToast();

  function submit(): void {
    if (isBusy || !isOnline) return;
    if (sentTo === null) sendCode(email, () => setCode(''));
    else submitCode(code);
  }

  function resend(): void {
    setCode('');
    sendCode(email, () => showToast({ text: 'A new code is on its way' }));
  }

  const firstTryLabel = sentTo === null ? 'Sign in' : 'Continue';
  return (
    <Panel surface="glass" className="gap-3 p-4">
      {expiredEmail !== undefined && (
        <Notice text="You have been signed out. Your records and drafts are still on this device." />
      )}
      {sentTo === null ? (
        <>
          <Text variant="hint">
            Your records are kept on this device and synced to your account, so they are also on
            your other devices and the website. New here? Signing in creates your account.
          </Text>
          <TextField
            key="email"
            label="Email"
            value={email}
            onChangeText={setEmail}
            onChange={clearError}
            onSubmitEditing={submit}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            enterKeyHint="send"
          />
        </>
      ) : (
        <>
          <Text variant="hint">
            We sent {SIGN_IN_CODE.digits} digits to {sentTo}. They work for{' '}
            {SIGN_IN_CODE.lifetimeMinutes} minutes.
          </Text>
          <TextField
            key="code"
            label="Code"
            value={code}
            onChangeText={setCode}
            onChange={clearError}
            onSubmitEditing={submit}
            inputMode="numeric"
            autoComplete="one-time-code"
            enterKeyHint="done"
            autoFocus
          />
        </>
      )}
      {!isOnline && <Notice tone="amber" icon="cloud-off" text="Sign in needs a connection" />}
      {isOnline && error !== undefined && <Notice tone="red" text={error} />}
      <Button
        label={error === undefined ? firstTryLabel : 'Retry'}
        variant="primary"
        onPress={submit}
        isBusy={isBusy}
        disabled={!isOnline}
      />
      {sentTo !== null && (
        <FieldRow least={170}>
          <Button
            label="Send a new code"
            variant="quiet"
            onPress={resend}
            disabled={!isOnline || isBusy}
          />
          <Button label="Use another address" variant="quiet" onPress={startAgain} />
        </FieldRow>
      )}
    </Panel>
  );
}
