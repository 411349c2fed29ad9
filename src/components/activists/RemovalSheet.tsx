import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REMOVAL_LIMITS, removalInput } from '@domain/activists/calls';
import { Form, TextField } from '@/components/forms/fields';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useForm } from '@/hooks/useForm';
import { useCall } from '@/hooks/useWrite';

interface Props {
  activistId: string;
  isOpen: boolean;
  onClose(): void;
}

/** A draft on disk would say who owns the phone, so the form stays mounted to keep its text. */
export function RemovalSheet({ activistId, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const [requestId, setRequestId] = useState(randomUUID);
  const form = useForm({
    schema: removalInput,
    initial: { message: '', contact: '' },
    onSubmit: (request): unknown => send.run({ ...request, activistId, requestId }),
  });
  const send = useCall('requestActivistRemoval', {
    done: t('activists.removal.sent'),
    onDone() {
      form.resetForm();
      setRequestId(randomUUID());
      onClose();
    },
  });
  if (!isOpen) return null;
  return (
    <Sheet
      title={t('activists.removal.title')}
      subtitle={t('activists.removal.intro')}
      onClose={onClose}
    >
      <Form form={form}>
        <TextField
          name="message"
          label={t('activists.removal.message')}
          hint={t('activists.removal.messageHint')}
          lines={3}
          max={REMOVAL_LIMITS.message}
        />
        <TextField
          name="contact"
          optional
          label={t('activists.removal.contact')}
          hint={t('activists.removal.contactHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Button
          variant="accent"
          label={t('activists.removal.send')}
          write={send}
          onPress={form.submitForm}
        />
      </Form>
    </Sheet>
  );
}
