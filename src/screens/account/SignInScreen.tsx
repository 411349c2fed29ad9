import { useEffect, useState } from 'react';
import { AccountCheck } from '@/components/account/AccountCheck';
import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { Stack } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useEmailCode } from '@/hooks/account/useEmailCode';
import type { ScreenProps } from '@/navigation/route';
import { useSession, useUid } from '@/state/session';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const uid = useUid();
  const isMember = useSession((session) => session.account !== null);
  const { sent, send, forget } = useEmailCode();
  const [lastEmail, setLastEmail] = useState('');
  // Anyone can write a link, so a link's words are never shown as ours.
  const reason = route.path ? undefined : route.params?.reason;

  useEffect(() => {
    if (isMember) navigation.goBack();
  }, [isMember, navigation]);

  function changeEmail() {
    setLastEmail(sent?.email ?? '');
    forget();
  }

  return (
    <Screen leading="close" surface="card">
      <Stack gap={16}>
        {uid && <AccountCheck uid={uid} />}
        {!uid && sent && (
          <CodeStep key={sent.sentAt} {...sent} sendCode={send} onChangeEmail={changeEmail} />
        )}
        {!uid && !sent && (
          <EmailStep
            reason={reason}
            initialEmail={lastEmail}
            sendCode={send}
            onLeave={navigation.goBack}
          />
        )}
      </Stack>
    </Screen>
  );
}
