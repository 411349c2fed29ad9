import { useTranslation } from 'react-i18next';
import { SignOutRow } from '@/components/account/SignOutRow';
import { LegalRow } from '@/components/settings/LegalRow';
import { LockRow } from '@/components/settings/LockRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { PromptCard } from '@/components/ui/PromptCard';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/route';
import { useSession } from '@/state/session';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const account = useSession((session) => session.account);
  return (
    <Screen title={t('settings.privacy.title')} banner={false}>
      <PromptCard
        icon="shield-lock-outline"
        tone="success"
        title={t('settings.privacy.promiseTitle')}
        message={t('settings.privacy.promise')}
      />
      <ListGroup>
        <LockRow />
        <LegalRow page="privacy" />
      </ListGroup>
      {account && (
        <SettingsGroup title={t('settings.privacy.account')}>
          <SignOutRow email={account.email} />
          <ListRow
            icon="delete-outline"
            tone="danger"
            title={t('account.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SettingsGroup>
      )}
    </Screen>
  );
}
