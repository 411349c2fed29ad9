import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

export function RemoveButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Button
      grow
      variant="danger"
      icon="close"
      label={t('moderation.queue.remove')}
      onPress={onPress}
    />
  );
}
