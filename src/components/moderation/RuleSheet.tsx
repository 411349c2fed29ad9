import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BREACHES, type Breach } from '@domain/moderation/reports';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import type { WriteState } from '@/hooks/useWrite';

interface Props extends SheetProps {
  action: string;
  write: WriteState;
  onConfirm(reason: Breach): unknown;
}

/** Confirms a sanction by asking the moderator which rule was broken. */
export function RuleSheet({
  action,
  write,
  onConfirm,
  children,
  ...sheet
}: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<Breach>();
  return (
    <Sheet {...sheet}>
      {children}
      <Field label={t('moderation.whichRule')}>
        <Choices
          label={t('moderation.whichRule')}
          options={BREACHES.map((value) => ({ value, label: t(`moderation.reasons.${value}`) }))}
          value={reason}
          onChange={setReason}
        />
      </Field>
      <Button
        variant="danger"
        label={action}
        write={write}
        disabled={!reason}
        onPress={() => reason && onConfirm(reason)}
      />
    </Sheet>
  );
}
