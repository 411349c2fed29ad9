import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { DISPLAY_NAME_MAX } from '@domain/account/account';
import { deadlineRange, type TypedProposal } from '@domain/campaigns/proposal';
import { parseCount } from '@domain/common/numbers';
import { DateField, TextField, ToggleField } from '@/components/forms/fields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Stack } from '@/components/ui/Layout';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/state/session';

const USUAL_GOALS = [100, 1000, 10_000, 100_000];

export function TermsStep() {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, setFieldValue } = useFormikContext<TypedProposal>();
  const name = useSession((session) => session.account?.displayName);
  return (
    <>
      <Stack gap={4}>
        <TextField
          name="goal"
          label={t('campaigns.form.goal')}
          hint={t('campaigns.form.goalHint')}
          inputMode="numeric"
        />
        <Chips
          options={USUAL_GOALS.map((value) => ({ value, label: format.number(value) }))}
          value={parseCount(String(values.goal))}
          onChange={(goal) => setFieldValue('goal', format.number(goal))}
        />
      </Stack>
      <DateField
        name="deadline"
        optional
        label={t('campaigns.form.deadline')}
        hint={t('campaigns.form.deadlineHint')}
        {...deadlineRange(useNow())}
      />
      {values.deadline && (
        <Button
          variant="ghost"
          compact
          icon="calendar-remove-outline"
          label={t('campaigns.form.clearDeadline')}
          onPress={() => setFieldValue('deadline', null)}
        />
      )}
      <Card inset flush>
        <ToggleField
          name="usesAlias"
          icon="incognito"
          tone="success"
          title={t('campaigns.form.usesAlias')}
          detail={
            values.usesAlias ? t('campaigns.form.aliasOn') : t('campaigns.form.aliasOff', { name })
          }
        />
      </Card>
      {values.usesAlias && (
        <TextField
          name="alias"
          label={t('campaigns.form.alias')}
          max={DISPLAY_NAME_MAX}
          autoCapitalize="words"
        />
      )}
    </>
  );
}
