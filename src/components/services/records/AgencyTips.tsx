import { useTranslation } from 'react-i18next';
import { DHS_FOIA } from '@content/services/agencies';
import type { AgencyGuide } from '@domain/services/records';
import { OfficialSource, SourceLink } from '@/components/migration/OfficialSource';
import { Callout } from '@/components/ui/Callout';
import { useFormat } from '@/hooks/useFormat';

export function AgencyTips({ guide }: { guide: AgencyGuide }) {
  const { language } = useFormat();
  return guide.tips.map(({ text, url }) => (
    <Callout key={text.en} icon="lightbulb-on-outline" message={text[language]}>
      {url ? <SourceLink name={new URL(url).hostname} source={{ url, asOf: guide.asOf }} /> : null}
    </Callout>
  ));
}

export function AgencySource({ guide }: { guide: AgencyGuide }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  return (
    <OfficialSource
      name={t('services.records.source', { agency: guide.shortName[language] })}
      source={{ url: guide.portal, asOf: guide.asOf }}
    >
      {guide.isOnlineOnly && guide.portal !== DHS_FOIA.url && (
        <SourceLink name={t('services.records.dhsSource')} source={DHS_FOIA} />
      )}
    </OfficialSource>
  );
}
