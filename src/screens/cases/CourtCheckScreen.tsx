import { useTranslation } from 'react-i18next';
import { STATUS_SOURCES } from '@content/cases/officialSources';
import { CaseHeading } from '@/components/cases/CaseHeading';
import { CourtNoteForm } from '@/components/cases/CourtNoteForm';
import { OfficialLookup } from '@/components/cases/OfficialLookup';
import { OfficialSource } from '@/components/migration/OfficialSource';
import { Callout } from '@/components/ui/Callout';
import { ReadView } from '@/components/ui/ReadView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TitledCard } from '@/components/ui/TitledCard';
import { useCase } from '@/hooks/cases/useCases';
import type { ScreenProps } from '@/navigation/route';

export function CourtCheckScreen({ route }: ScreenProps<'CourtCheck'>) {
  const { t } = useTranslation();
  const read = useCase(route.params.caseId);
  return (
    <Screen title={t('cases.court.refresh')} leading="close">
      <ReadView read={read}>
        {(tracked) => (
          <>
            <TitledCard title={t('cases.court.lookUp')}>
              <CaseHeading showsNumber tracked={tracked} />
              <Text variant="small" color="muted">
                {t('cases.court.howToLookUp')}
              </Text>
              <OfficialLookup tracked={tracked} />
            </TitledCard>
            <Callout
              tone="accent"
              icon="alert-outline"
              title={t('cases.court.warningTitle')}
              message={t('cases.court.warning')}
            />
            <TitledCard title={t('cases.court.writeDown')}>
              <CourtNoteForm tracked={tracked} />
            </TitledCard>
            <OfficialSource name={t('cases.kinds.court.source')} source={STATUS_SOURCES.court} />
          </>
        )}
      </ReadView>
    </Screen>
  );
}
