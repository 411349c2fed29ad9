import { useTranslation } from 'react-i18next';
import { statusSteps } from '@domain/cases/case';
import { Text } from '@/components/ui/Text';
import { Timeline } from '@/components/ui/Timeline';
import type { TrackedCase } from '@/hooks/cases/useCases';
import { useFormat } from '@/hooks/useFormat';

export function CaseHistory({ tracked, limit }: { tracked: TrackedCase; limit?: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const entries = tracked.lastStatus
    ? statusSteps(tracked.lastStatus).map(({ day, text }) => ({
        title: text[format.language],
        when: day && format.fullDay(day),
      }))
    : tracked.notes.map(({ status, notedAt }) => ({
        title: status,
        when: t('cases.court.ownNote', { day: format.fullDay(notedAt) }),
      }));

  if (entries.length === 0) {
    return (
      <Text variant="small" color="muted">
        {t(`cases.kinds.${tracked.kind}.noStatus`)}
      </Text>
    );
  }
  // No green tick: the newest status may well be a denial.
  return (
    <Timeline
      entries={entries.slice(0, limit)}
      icon={tracked.kind === 'court' ? 'pencil-circle' : undefined}
    />
  );
}
