import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCaseNumber, maskCaseNumber } from '@domain/cases/caseNumber';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { TrackedCase } from '@/hooks/cases/useCases';

const LOOKS = {
  agency: { icon: 'card-account-details-outline', tone: 'brand' },
  court: { icon: 'gavel', tone: 'accent' },
} as const;

interface Props {
  tracked: TrackedCase;
  showsNumber?: boolean;
  action?: ReactNode;
}

export function CaseHeading({ tracked, showsNumber, action }: Props) {
  const { t } = useTranslation();
  const number = showsNumber ? formatCaseNumber(tracked) : maskCaseNumber(tracked);
  return (
    <Row gap={12}>
      <IconDisc {...LOOKS[tracked.kind]} size={44} />
      <Stack gap={2} grow>
        <Text variant="strong" role="heading">
          {tracked.nickname || t(`cases.kinds.${tracked.kind}.unnamed`)}
        </Text>
        <Text variant={showsNumber ? 'small' : 'caption'} color="muted" selectable={showsNumber}>
          {`${t(`cases.kinds.${tracked.kind}.body`)} · ${number}`}
        </Text>
      </Stack>
      {action}
    </Row>
  );
}
