import { useTranslation } from 'react-i18next';
import { ProfileEditor } from '@/components/account/ProfileEditor';
import { ReadView } from '@/components/ui/ReadView';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/account/useProfile';
import { useSession } from '@/state/session';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { uid, account } = useSession();
  const profile = useProfile(uid);
  if (account && profile.data) {
    // A fresher profile than the cached one starts the form again; a draft keeps what was typed.
    const current = { ...profile.data, country: account.country };
    return <ProfileEditor key={JSON.stringify(profile.data)} current={current} />;
  }
  return (
    <Screen title={t('account.profile.edit')}>
      <ReadView read={profile} />
    </Screen>
  );
}
