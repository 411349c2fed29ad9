import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

export function UploadProgress({ value }: { value: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap={6}>
      <Text variant="caption" color="muted">
        {t('files.uploading', { percent: format.percent(value * 100) })}
      </Text>
      <ProgressBar value={value} color="brand" height={4} />
    </Stack>
  );
}
