import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Row } from '@/components/ui/Layout';
import { Meta } from '@/components/ui/Meta';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/context/theme';
import type { Attempt, Chat } from '@/hooks/assistants/useChat';
import { explain } from '@/locales';
import { AnswerText } from './AnswerText';
import { AssistantBubble } from './Bubbles';

/** An answer as it arrives, and what is left of one that was stopped or cut. */
export function AttemptView({ attempt, chat }: { attempt: Attempt; chat: Chat }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { received, problem } = attempt;
  const { isAnswering, isOffline, allowance } = chat;
  return (
    <>
      {(received !== '' || isAnswering) && (
        <AssistantBubble>
          {received !== '' && <AnswerText text={received} />}
          {isAnswering ? (
            <Row role="status">
              <ActivityIndicator color={colors.muted} aria-hidden />
              <Text variant="small" color="muted">
                {t(received ? 'assistants.chat.receiving' : 'assistants.chat.searching')}
              </Text>
            </Row>
          ) : (
            <Meta icon="alert-outline" color="accentText" label={t('assistants.chat.incomplete')} />
          )}
        </AssistantBubble>
      )}
      {!isAnswering && received === '' && (
        <Row justify="flex-end">
          <Meta
            icon="alert-circle-outline"
            color="danger"
            label={t('assistants.chat.unanswered')}
          />
        </Row>
      )}
      {problem && problem.reason !== 'assistantQuotaSpent' && (
        <Callout tone="danger" icon="cloud-alert-outline" message={explain(problem)} />
      )}
      {!isAnswering && (problem?.reason !== 'assistantQuotaSpent' || allowance?.left !== 0) && (
        <Button
          compact
          variant="outline"
          icon="refresh"
          label={t('common.retry')}
          write={{ isOffline }}
          onPress={chat.retry}
        />
      )}
    </>
  );
}
