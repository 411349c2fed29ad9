import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { statusChangeForm } from '@domain/services/calls';
import { REQUEST_MESSAGE_MAX, staffMoves } from '@domain/services/request';
import { ChoiceField, Form, TextField } from '@/components/forms/fields';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { REQUEST_READS, type TrackedRequest } from '@/hooks/services/useRequests';
import { useForm } from '@/hooks/useForm';
import { useCall } from '@/hooks/useWrite';

export function ChangeStatusButton({
  request,
  ...button
}: { request: TrackedRequest } & Partial<ButtonProps>) {
  const { t } = useTranslation();
  // A list may hand this row to another request while the sheet is open.
  const [changing, setChanging] = useState<TrackedRequest | null>(null);
  return (
    <>
      <Button {...button} label={t('services.staff.change')} onPress={() => setChanging(request)} />
      {changing && <StatusSheet request={changing} onClose={() => setChanging(null)} />}
    </>
  );
}

function StatusSheet({ request, onClose }: { request: TrackedRequest; onClose(): void }) {
  const { t } = useTranslation();
  const [changeId] = useState(randomUUID);
  const change = useCall('setRequestStatus', {
    refresh: [['moderation'], REQUEST_READS],
    done: t('services.staff.changed'),
    onDone: onClose,
  });
  const form = useForm({
    schema: statusChangeForm,
    initial: { status: '', message: '' },
    onSubmit: (parsed) => change.run({ ...parsed, requestId: request.id, changeId }),
  });
  const options = staffMoves(request.status).map((value) => ({
    value,
    label: t(`services.statuses.${value}`),
  }));
  return (
    <Sheet
      title={t('services.staff.change')}
      subtitle={`${t(`services.types.${request.type}.name`)} · ${request.formData.fullName}`}
      onClose={onClose}
    >
      <Form form={form}>
        <ChoiceField
          name="status"
          label={t('services.staff.newStatus')}
          hint={t('services.staff.endsAreFinal')}
          options={options}
        />
        <TextField
          name="message"
          label={t('services.staff.message')}
          lines={2}
          max={REQUEST_MESSAGE_MAX}
        />
        <Button label={t('services.staff.save')} write={change} onPress={form.submitForm} />
      </Form>
    </Sheet>
  );
}
