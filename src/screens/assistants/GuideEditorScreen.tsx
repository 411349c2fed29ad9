import { useTranslation } from 'react-i18next';
import { GuideForm } from '@/components/assistants/GuideForm';
import { SourceEditor } from '@/components/assistants/SourceEditor';
import { Callout } from '@/components/ui/Callout';
import { ReadView } from '@/components/ui/ReadView';
import { Screen } from '@/components/ui/Screen';
import { useGuideToCorrect } from '@/hooks/assistants/useGuides';
import type { ScreenProps } from '@/navigation/route';

export function GuideEditorScreen({ route }: ScreenProps<'GuideEditor'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('assistants.editor.title')}>
      <ReadView read={useGuideToCorrect(route.params.guideId)}>
        {({ guide, isCorrected }) => (
          <>
            <Callout message={t('assistants.editor.effect')} />
            <SourceEditor links={guide.links} />
            <GuideForm guide={guide} isCorrected={isCorrected} />
          </>
        )}
      </ReadView>
    </Screen>
  );
}
