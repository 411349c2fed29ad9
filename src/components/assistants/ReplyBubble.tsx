import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Assistant } from '@domain/assistants/guide';
import type { Reply } from '@domain/assistants/reply';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useWording } from '@/hooks/assistants/useWording';
import { AnswerActions } from './AnswerActions';
import { AnswerView } from './AnswerView';
import { AssistantBubble } from './Bubbles';
import { ASSISTANT_LOOKS } from './looks';

export function ReplyBubble({ reply, onRefer }: { reply: Reply; onRefer(to: Assistant): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { names } = useWording();
  const { guideId, referral } = reply;
  return (
    <AssistantBubble>
      <AnswerView answer={reply}>
        {referral && guideId && (
          <>
            <Button
              compact
              icon={ASSISTANT_LOOKS[referral].icon}
              label={t('assistants.ask', { name: names[referral] })}
              onPress={() => onRefer(referral)}
            />
            <Button
              compact
              variant="outline"
              label={t('assistants.answer.readGuide')}
              onPress={() => navigation.navigate('Guide', { guideId })}
            />
          </>
        )}
      </AnswerView>
      {guideId && !referral && (
        <Row gap={0} justify="flex-end" style={styles.actions}>
          <AnswerActions answer={reply} guideId={guideId} />
        </Row>
      )}
    </AssistantBubble>
  );
}

const styles = StyleSheet.create({ actions: { margin: -10 } });
