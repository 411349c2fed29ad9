import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { PromptCard } from '@/components/ui/PromptCard';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useRegistration } from '@/hooks/inbox/useDeviceNotifications';

const LOOKS = {
  granted: { icon: 'bell-check-outline', tone: 'success' },
  undetermined: { icon: 'bell-outline', tone: 'brand' },
  denied: { icon: 'bell-off-outline', tone: 'danger' },
  unavailable: { icon: 'bell-off-outline', tone: 'neutral' },
} as const;

export function PermissionCard() {
  const { t } = useTranslation();
  const { permission, ask } = useRegistration();
  if (!permission) return <SkeletonCards count={1} />;
  const wayToAllow =
    Platform.OS === 'web' ? (
      <Callout message={t('settings.notifications.inBrowser')} />
    ) : (
      <Button
        variant="outline"
        label={t('settings.notifications.openSystem')}
        onPress={openSettings}
      />
    );
  return (
    <PromptCard
      {...LOOKS[permission]}
      title={t(`settings.notifications.${permission}.title`)}
      message={t(`settings.notifications.${permission}.message`)}
    >
      {permission === 'undetermined' && (
        <Button variant="accent" label={t('settings.notifications.turnOn')} onPress={ask} />
      )}
      {permission === 'denied' && wayToAllow}
    </PromptCard>
  );
}
