import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { goal, UPDATE_MAX, updateText } from '@domain/campaigns/proposal';
import { Form, TextField } from '@/components/forms/fields';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { CAMPAIGNS } from '@/hooks/campaigns/useCampaigns';
import { useForm } from '@/hooks/useForm';
import { useCall } from '@/hooks/useWrite';
import type { OfCampaign } from './CampaignParts';

type Props = OfCampaign & { onClose(): void };

export function UpdateSheet({ campaign, onClose }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    schema: updateText,
    initial: { body: '' },
    // With no id in its name, the draft does not tell whose campaign this is.
    draft: 'campaign-update',
    onSubmit: ({ body }): Promise<boolean> => post.run({ campaignId: campaign.id, body }),
  });
  const post = useCall('postCampaignUpdate', {
    refresh: [CAMPAIGNS],
    done: t('campaigns.updates.done'),
    onProblem: form.showProblem,
    onDone() {
      form.discardDraft();
      onClose();
    },
  });
  return (
    <Sheet
      title={t('campaigns.updates.post')}
      subtitle={t('campaigns.updates.reach')}
      onClose={onClose}
    >
      <Form form={form}>
        <TextField name="body" label={t('campaigns.updates.body')} lines={5} max={UPDATE_MAX} />
        <Button
          variant="accent"
          label={t('campaigns.updates.send')}
          write={post}
          onPress={form.submitForm}
        />
      </Form>
    </Sheet>
  );
}

export function RaiseGoalSheet({ campaign, onClose }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    schema: z.object({ goal }),
    initial: { goal: '' },
    onSubmit: (raised): Promise<boolean> => raise.run({ campaignId: campaign.id, ...raised }),
  });
  const raise = useCall('raiseCampaignGoal', {
    refresh: [CAMPAIGNS],
    done: t('campaigns.raise.done'),
    onProblem: form.showProblem,
    onDone: onClose,
  });
  return (
    <Sheet
      title={t('campaigns.raise.action')}
      subtitle={t('campaigns.raise.about')}
      onClose={onClose}
    >
      <Form form={form}>
        <TextField
          name="goal"
          label={t('campaigns.raise.goal')}
          hint={t('campaigns.raise.now', { goal: campaign.goal })}
          inputMode="numeric"
        />
        <Button label={t('common.save')} write={raise} onPress={form.submitForm} />
      </Form>
    </Sheet>
  );
}
