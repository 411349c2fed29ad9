import { useTranslation } from 'react-i18next';
import { AGENCY_GUIDES } from '@content/services/agencies';
import { describePhone } from '@domain/business/phone';
import { formatCaseNumber } from '@domain/cases/caseNumber';
import {
  answersOf,
  isChoiceField,
  type RequestContent,
  type RequestField,
} from '@domain/services/forms';
import type { Agency } from '@domain/services/records';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { wordStored } from '@/locales';

/** What was filled in, under the form's own labels. */
export function RequestSummary({ content }: { content: RequestContent }) {
  const { t } = useTranslation();
  const format = useFormat();

  function inWords(name: RequestField, answer: string): string {
    switch (name) {
      case 'agency':
        return AGENCY_GUIDES[answer as Agency].shortName[format.language];
      case 'aNumber':
        return formatCaseNumber({ kind: 'court', number: answer });
      case 'birthDay':
      case 'deadline':
        return format.fullDay(answer);
      case 'addressCountry':
      case 'birthCountry':
      case 'citizenship':
        return format.country(answer);
      case 'phone':
        return describePhone(answer).text;
      case 'yearlyIncome':
        return format.number(Number(answer));
      default:
        return isChoiceField(name) ? wordStored(`services.choices.${answer}`) : answer;
    }
  }

  return answersOf(content).map(([name, answer]) => (
    <Stack key={name} gap={0}>
      <Text variant="caption" color="muted">
        {t(`services.fields.${name}`)}
      </Text>
      <Text selectable>{inWords(name, answer)}</Text>
    </Stack>
  ));
}
