import { useTranslation } from 'react-i18next';
import { legalPages } from '@content/legal';
import { LEGAL_PAGES, LEGAL_VERSION } from '@domain/account/legal';
import { ContactRow } from '@/components/account/ContactRow';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { ScreenProps } from '@/navigation/route';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const format = useFormat();
  // A link can carry any text.
  const page = LEGAL_PAGES.includes(route.params.page) ? route.params.page : 'terms';
  const { title, summary, sections } = legalPages[page][format.language];
  return (
    <Screen
      title={title}
      subtitle={t('account.legal.updated', { day: format.fullDay(LEGAL_VERSION) })}
      surface="card"
      banner={false}
    >
      <Stack gap={24}>
        <Card inset>
          <Text variant="tag" color="accentText">
            {t('account.legal.inShort')}
          </Text>
          <Text>{summary}</Text>
        </Card>
        {sections.map(({ heading, paragraphs }) => (
          <Stack key={heading} gap={8}>
            <Text variant="heading" serif role="heading">
              {heading}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
          </Stack>
        ))}
        <ListGroup>
          <ContactRow />
        </ListGroup>
      </Stack>
    </Screen>
  );
}
