import { useTranslation } from 'react-i18next';
import { MEMORY_FINDINGS } from '@content/memoryLaw/findings';
import { MEMORY_NOTES, MEMORY_SOURCES, OPEN_ROUTES } from '@content/memoryLaw/law';
import type { MemoryResult, Verdict } from '@domain/migration/memoryLaw';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Divider, Row, Stack } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { TitledCard } from '@/components/ui/TitledCard';
import type { Tone } from '@/constants/colors';
import { useFormat } from '@/hooks/useFormat';
import { OfficialSource, SourceLink } from './OfficialSource';

const LOOKS: Record<Verdict, { icon: IconName; tone: Tone }> = {
  likelyEligible: { icon: 'check-decagram-outline', tone: 'success' },
  unclear: { icon: 'help-circle-outline', tone: 'accent' },
  notEligible: { icon: 'close-circle-outline', tone: 'danger' },
};

export function MemoryOutcome({
  result: { verdict, findings, caution },
}: {
  result: MemoryResult;
}) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const documents = [...new Set(findings.flatMap(({ id }) => MEMORY_FINDINGS[id].documents))];
  return (
    <>
      <Card gap={16}>
        <Stack gap={8} align="center">
          <IconDisc {...LOOKS[verdict]} size={72} />
          <Text variant="title" role="heading" center>
            {t(`migration.memory.verdicts.${verdict}`)}
          </Text>
          <Pill icon="information-outline" label={t('migration.memory.guidance')} />
        </Stack>
        <Divider />
        {findings.map(({ id, annex }) => (
          <Stack key={id} gap={2}>
            {annex && (
              <Text variant="label" color="brand">
                {t('migration.memory.annex', { annex })}
              </Text>
            )}
            <Text>{MEMORY_FINDINGS[id].reason[language]}</Text>
          </Stack>
        ))}
      </Card>
      {caution && (
        <Callout
          tone={caution === 'strongest' ? 'danger' : 'accent'}
          icon="gavel"
          title={t('migration.memory.caution')}
          message={MEMORY_NOTES.caution[language]}
        >
          {caution === 'strongest' && (
            <Text variant="label">{MEMORY_NOTES.strongestCaution[language]}</Text>
          )}
        </Callout>
      )}
      {documents.length > 0 && (
        <TitledCard title={t('migration.memory.documents')}>
          {documents.map((paper) => (
            <Row key={paper.en} align="flex-start">
              <Icon name="file-document-outline" size={20} color="brand" />
              <Text variant="small" grow>
                {paper[language]}
              </Text>
            </Row>
          ))}
          <Text variant="caption" color="muted">
            {MEMORY_NOTES.missingPapers[language]}
          </Text>
        </TitledCard>
      )}
      <TitledCard title={t('migration.memory.routes')}>
        {OPEN_ROUTES.map(({ article, who }) => (
          <Stack key={article} gap={2}>
            <Text variant="label" color="brand">
              {t('migration.memory.article', { article })}
            </Text>
            <Text variant="small">{who[language]}</Text>
          </Stack>
        ))}
      </TitledCard>
      <OfficialSource name={t('migration.memory.law')} source={MEMORY_SOURCES.law}>
        <SourceLink name={t('migration.memory.instruction')} source={MEMORY_SOURCES.instruction} />
        <SourceLink name={t('migration.memory.civilCode')} source={MEMORY_SOURCES.civilCode} />
      </OfficialSource>
    </>
  );
}
