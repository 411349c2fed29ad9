import { useTranslation } from 'react-i18next';
import type { CampaignStatus } from '@domain/campaigns/campaign';
import { Pill } from '@/components/ui/Pill';

const STATUS_LOOKS = {
  pending: { tone: 'accent', icon: 'clock-outline' },
  active: { tone: 'success', icon: 'circle-medium' },
  achieved: { tone: 'success', icon: 'flag-checkered' },
  closed: { tone: 'neutral', icon: 'lock-outline' },
  rejected: { tone: 'danger', icon: 'close' },
} as const;

export function StatusPill({ status }: { status: CampaignStatus }) {
  const { t } = useTranslation();
  return <Pill {...STATUS_LOOKS[status]} label={t(`campaigns.status.${status}`)} />;
}
