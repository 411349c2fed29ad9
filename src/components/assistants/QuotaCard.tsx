import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ASSISTANT_MESSAGES_A_DAY, isPro } from '@domain/access/table';
import type { Assistant } from '@domain/assistants/guide';
import type { Allowance } from '@domain/assistants/quota';
import { Button } from '@/components/ui/Button';
import { PromptCard } from '@/components/ui/PromptCard';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/state/session';

const OFFERS = { SignIn: ASSISTANT_MESSAGES_A_DAY.member, Upgrade: ASSISTANT_MESSAGES_A_DAY.pro };

/** Shown past the quota: when it resets, and the way to more messages if there is one. */
export function QuotaCard({
  assistant,
  allowance,
}: {
  assistant: Assistant;
  allowance: Allowance;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const account = useSession((session) => session.account);
  const hasMost = isPro(account, useNow());
  const { limit, resetsAt } = allowance;
  const offer = account ? 'Upgrade' : 'SignIn';
  const reason = t(`assistants.quota.offers.${offer}`, { count: OFFERS[offer] });
  return (
    <>
      <PromptCard
        icon="timer-sand"
        tone="accent"
        title={t('assistants.problems.assistantQuotaSpent', { limit })}
        message={t('assistants.quota.resets', {
          day: format.day(resetsAt),
          time: format.time(resetsAt),
        })}
        action={{
          label: t('assistants.quota.readGuides'),
          onPress: () => navigation.navigate('Guides', { assistant }),
        }}
      >
        {!hasMost && (
          <>
            <Text variant="small">{reason}</Text>
            <Button
              variant="accent"
              label={t(`assistants.quota.actions.${offer}`)}
              onPress={() => navigation.navigate(offer, { reason })}
            />
          </>
        )}
      </PromptCard>
      {assistant === 'migration' && (
        <Button
          variant="ghost"
          compact
          icon="lifebuoy"
          label={t('assistants.quota.emergency')}
          onPress={() => navigation.navigate('Guide', { guideId: 'legal-help' })}
        />
      )}
    </>
  );
}
