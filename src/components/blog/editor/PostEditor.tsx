import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Form } from '@/components/forms/fields';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { usePostEditor } from '@/hooks/blog/usePostEditor';
import { useStepBack } from '@/hooks/useStepBack';
import type { WorkingCopy } from '@/state/postDrafts';
import { ReviewStep } from './ReviewStep';
import { WritingStep } from './WritingStep';

export function PostEditor({
  initial,
  onPublished,
}: {
  initial: WorkingCopy;
  onPublished(): void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isReviewing, setIsReviewing] = useState(false);
  const backToText = () => setIsReviewing(false);
  const { form, publishing } = usePostEditor(initial, { onPublished, onTextRefused: backToText });
  useStepBack(isReviewing, backToText);
  const isPublic = initial.status === 'published';
  const review = async () => setIsReviewing(await form.passes(['title', 'bodyHtml']));
  return (
    <Form form={form}>
      {isReviewing ? (
        <Screen
          title={t('blog.editor.review')}
          onLeave={backToText}
          footer={
            <Row align="stretch">
              {!isPublic && (
                <Button
                  grow
                  variant="outline"
                  label={t('blog.editor.saveDraft')}
                  disabled={publishing.isBusy}
                  onPress={navigation.goBack}
                />
              )}
              <Button
                grow
                variant="accent"
                label={t(isPublic ? 'blog.editor.update' : 'blog.editor.publish')}
                write={publishing}
                onPress={form.submitForm}
              />
            </Row>
          }
        >
          <ReviewStep copy={form.values} />
        </Screen>
      ) : (
        <Screen
          leading="close"
          title={t(isPublic ? 'common.edit' : 'blog.write')}
          subtitle={form.dirty ? t('blog.editor.autosaved') : undefined}
          surface="card"
          scroll={false}
          actions={
            <Button
              compact
              label={t('common.continue')}
              onPress={review}
              style={{ marginRight: 8 }}
            />
          }
        >
          <WritingStep />
        </Screen>
      )}
    </Form>
  );
}
