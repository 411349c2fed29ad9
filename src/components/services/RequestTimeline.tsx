import { useTranslation } from 'react-i18next';
import { NOTHING_FILED } from '@content/services/filing';
import type { RequestStep, ServiceRequest } from '@domain/services/request';
import { Card } from '@/components/ui/Card';
import { Meta } from '@/components/ui/Meta';
import { Text } from '@/components/ui/Text';
import { Timeline } from '@/components/ui/Timeline';
import { TONES } from '@/constants/colors';
import { useFormat } from '@/hooks/useFormat';
import { STATUS_LOOKS } from './looks';

const STEPS_IN_BRIEF = 3;

export function RequestTimeline({
  request,
  isBrief,
}: {
  request: ServiceRequest;
  isBrief?: boolean;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone } = STATUS_LOOKS[request.status];
  const entries = request.timeline
    .slice(isBrief ? -STEPS_IN_BRIEF : 0)
    .reverse()
    .map((step) => ({
      title: t(
        `services.steps.${step.by === 'owner' && step.status === 'inReview' ? 'answered' : step.status}`,
      ),
      when: format.dayAndTime(step.at),
      detail: !isBrief && <StepContents step={step} />,
    }));
  return (
    <>
      <Timeline entries={entries} icon={icon} color={TONES[tone].ink} />
      {request.type === 'records' && (
        <Meta
          icon="alert-outline"
          color="accentText"
          label={NOTHING_FILED.title[format.language]}
        />
      )}
    </>
  );
}

function StepContents({ step: { message, fileNames } }: { step: RequestStep }) {
  if (!message && fileNames.length === 0) return null;
  return (
    <Card inset gap={4} style={{ marginTop: 4, padding: 12 }}>
      {message ? (
        <Text variant="small" selectable>
          {message}
        </Text>
      ) : null}
      {fileNames.map((name, index) => (
        <Meta key={index} icon="paperclip" label={name} />
      ))}
    </Card>
  );
}
