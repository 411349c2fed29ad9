import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Queue } from '@/components/moderation/queue';
import { Chips } from '@/components/ui/Chips';
import { PagedList } from '@/components/ui/PagedList';
import { SearchBox } from '@/components/ui/TextBox';
import { useBusinessReview } from '@/hooks/business/useBusinessReview';
import { useSettled } from '@/hooks/useSettled';
import { BUSINESS_KINDS, type BusinessKind } from '@domain/business/block';
import { WEB_ADDRESS_MAX } from '@domain/common/webAddress';
import { ReviewCard } from './ReviewCard';

function BusinessReview() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<BusinessKind>('page');
  const [pasted, setPasted] = useState('');
  const read = useBusinessReview(kind, useSettled(pasted));
  return (
    <PagedList
      read={read}
      header={
        <>
          <SearchBox
            label={t('business.review.search')}
            autoCapitalize="none"
            maxLength={WEB_ADDRESS_MAX}
            value={pasted}
            onChangeText={setPasted}
          />
          {pasted === '' && (
            <Chips
              options={BUSINESS_KINDS.map((value) => ({
                value,
                label: t(`business.review.latest.${value}`),
              }))}
              value={kind}
              onChange={setKind}
            />
          )}
        </>
      }
      renderItem={(item) => <ReviewCard key={item.id} item={item} />}
      empty={{
        icon: 'store-search-outline',
        title: t('business.review.none'),
        message: t('business.review.noneDetail'),
      }}
    />
  );
}

export const businessQueues: Queue[] = [
  { id: 'business', label: 'business.review.title', List: BusinessReview },
];
