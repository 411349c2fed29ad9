import { useTranslation } from 'react-i18next';
import { CommentComposer } from '@/components/comments/CommentComposer';
import { Callout } from '@/components/ui/Callout';
import { Meta } from '@/components/ui/Meta';
import { useOwnership } from '@/hooks/campaigns/useMyCampaigns';
import type { OfCampaign } from './props';

export function CommentBar({ campaign, onPosted }: OfCampaign & { onPosted(): void }) {
  const { t } = useTranslation();
  if (useOwnership(campaign).data?.usesAlias) {
    return <Callout icon="incognito" message={t('campaigns.comments.underAlias')} />;
  }
  return (
    <>
      <Meta icon="eye-outline" label={t('campaigns.comments.arePublic')} />
      <CommentComposer
        target={{ targetType: 'campaign', targetId: campaign.id }}
        onChange={onPosted}
      />
    </>
  );
}
