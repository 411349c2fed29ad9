import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { TrackedCase } from '@/hooks/cases/useCases';
import { NextHearing } from './NextHearing';

export function CourtRefresh({ tracked }: { tracked: TrackedCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [note] = tracked.notes;
  return (
    <>
      {note?.hearingDay ? (
        <NextHearing caseId={tracked.id} day={note.hearingDay} note={note} />
      ) : null}
      <Button
        variant="outline"
        icon="refresh"
        label={t('cases.court.refresh')}
        onPress={() => navigation.navigate('CourtCheck', { caseId: tracked.id })}
      />
    </>
  );
}
