import { useTranslation } from 'react-i18next';
import { canCancel, isOpen } from '@domain/services/request';
import { AnswerCard } from '@/components/services/AnswerCard';
import { CancelRequestButton } from '@/components/services/CancelRequestButton';
import { ChangeStatusButton } from '@/components/services/ChangeStatusButton';
import { FilingGuide } from '@/components/services/records/FilingGuide';
import { NothingFiled } from '@/components/services/records/NothingFiled';
import { RequestAttachments } from '@/components/services/RequestAttachments';
import { RequestHeading } from '@/components/services/RequestHeading';
import { RequestSummary } from '@/components/services/RequestSummary';
import { RequestTimeline } from '@/components/services/RequestTimeline';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { ReadView } from '@/components/ui/ReadView';
import { Screen } from '@/components/ui/Screen';
import { TitledCard } from '@/components/ui/TitledCard';
import { useRequest } from '@/hooks/services/useRequests';
import { useCan } from '@/hooks/useAccess';
import type { ScreenProps } from '@/navigation/route';
import { useUid } from '@/state/session';

export function ServiceRequestScreen({ route }: ScreenProps<'ServiceRequest'>) {
  const { t } = useTranslation();
  const read = useRequest(route.params.requestId);
  const isOwn = useUid() === read.data?.userId;
  const isStaff = useCan('moderate');
  return (
    <Screen
      title={t('services.request.title')}
      read={read}
      footer={
        isStaff &&
        read.data &&
        isOpen(read.data.status) && <ChangeStatusButton request={read.data} />
      }
    >
      <ReadView read={read}>
        {(request) => (
          <>
            <Card>
              <RequestHeading request={request} />
              {request.type === 'records' && <NothingFiled />}
              {request.type !== 'records' && request.status === 'submitted' && isOwn && (
                <Callout
                  tone="success"
                  icon="check-circle-outline"
                  title={t('services.request.sent')}
                  message={t('services.request.whatNext')}
                />
              )}
            </Card>
            {isOwn && <AnswerCard key={request.id} request={request} />}
            {request.type === 'records' && isOwn && <FilingGuide form={request.formData} />}
            <TitledCard title={t('services.request.timeline')}>
              <RequestTimeline request={request} />
            </TitledCard>
            <RequestAttachments request={request} isOwn={isOwn} />
            <TitledCard title={t('services.request.details')}>
              <RequestSummary content={request} />
            </TitledCard>
            {isOwn && canCancel(request) && <CancelRequestButton requestId={request.id} />}
          </>
        )}
      </ReadView>
    </Screen>
  );
}
