import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { DISPLAY_NAME_MAX } from '@domain/account/account';
import { check } from '@domain/api/problem';
import { CATEGORIES, newCampaign } from '@domain/campaigns/campaign';
import {
  deadlineRange,
  DESCRIPTION_MAX,
  proposal,
  textOf,
  TITLE_MAX,
} from '@domain/campaigns/proposal';
import { parseCount } from '@domain/common/numbers';
import { PhotoField } from '@/components/files/PhotoField';
import {
  CheckboxField,
  DateField,
  SelectField,
  TextField,
  ToggleField,
} from '@/components/forms/fields';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Stack } from '@/components/ui/Layout';
import { Meta } from '@/components/ui/Meta';
import { useSimilarCampaigns } from '@/hooks/campaigns/useCampaigns';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { explain } from '@/locales';
import { useSession } from '@/state/session';
import { CampaignRow } from './CampaignCard';
import { CampaignCover } from './CampaignParts';
import { CampaignCause, CampaignSummary } from './CampaignSummary';

export type TypedProposal = Required<z.input<typeof proposal>>;

const USUAL_GOALS = [100, 1000, 10_000, 100_000];

export function CauseStep() {
  const { t } = useTranslation();
  const { values } = useFormikContext<TypedProposal>();
  const similar = useSimilarCampaigns(values.title).data ?? [];
  return (
    <>
      <TextField
        name="title"
        label={t('campaigns.form.title')}
        hint={t('campaigns.form.titleHint')}
        max={TITLE_MAX}
      />
      {similar.length > 0 && (
        <Card inset>
          <Meta
            icon="lightbulb-on-outline"
            label={t('campaigns.form.similar', { count: similar.length })}
          />
          {similar.map((campaign) => (
            <CampaignRow key={campaign.id} campaign={campaign} />
          ))}
        </Card>
      )}
      <TextField
        name="description"
        label={t('campaigns.form.description')}
        hint={t('campaigns.form.descriptionHint')}
        lines={6}
        max={DESCRIPTION_MAX}
      />
      <SelectField
        name="category"
        label={t('campaigns.form.category')}
        options={CATEGORIES.map((value) => ({ value, label: t(`campaigns.category.${value}`) }))}
      />
      <TextField
        name="addressee"
        optional
        label={t('campaigns.form.addressee')}
        hint={t('campaigns.form.addresseeHint')}
      />
      <PhotoField
        name="coverId"
        purpose="cover"
        optional
        label={t('campaigns.form.cover')}
        hint={t('campaigns.form.coverHint')}
      />
      <Card inset flush>
        <ToggleField
          name="namesPerson"
          icon="account-alert-outline"
          title={t('campaigns.form.namesPerson')}
          detail={t('campaigns.form.namesPersonHint')}
        />
      </Card>
      {values.namesPerson && (
        <CheckboxField name="hasConsent" label={t('campaigns.form.consent')} />
      )}
    </>
  );
}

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

export function PreviewStep() {
  const { t } = useTranslation();
  const now = useNow();
  const ownName = useSession((session) => session.account?.displayName ?? '');
  const checked = check(proposal, useFormikContext().values);
  if (checked.problems) return <Callout tone="danger" message={explain(checked.problems[0])} />;
  const campaign = newCampaign(textOf(checked.value, ownName), now);
  return (
    <>
      <Card flush>
        <CampaignCover campaign={campaign} shape="hero" />
        <Stack padded gap={16}>
          <CampaignSummary campaign={{ ...campaign, status: 'active' }} />
          <CampaignCause campaign={campaign} />
        </Stack>
      </Card>
      <Callout message={t('campaigns.form.frozen')} />
    </>
  );
}
