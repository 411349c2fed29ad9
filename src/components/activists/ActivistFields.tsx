import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { ACTIVIST_LIMITS, LISTING_BASES } from '@domain/activists/activist';
import { ChoiceField, TextField } from '@/components/forms/fields';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeading } from '@/components/ui/SectionHeading';

export function ActivistFields() {
  const { t } = useTranslation();
  return (
    <>
      <Callout
        tone="accent"
        icon="shield-alert-outline"
        title={t('activists.editor.warningTitle')}
        message={t('activists.editor.warning')}
      />
      <Card gap={16}>
        <TextField name="name" label={t('activists.editor.name')} autoCapitalize="words" />
        <TextField
          name="role"
          label={t('activists.editor.role')}
          hint={t('activists.editor.roleHint')}
        />
        <TextField
          name="region"
          label={t('activists.editor.region')}
          hint={t('activists.editor.regionHint')}
        />
        <TextField
          name="summary"
          label={t('activists.editor.summary')}
          hint={t('activists.editor.summaryHint')}
          lines={5}
          max={ACTIVIST_LIMITS.summary}
        />
      </Card>
      <SourceFields />
      <Card gap={16}>
        <ChoiceField
          name="basis"
          label={t('activists.editor.basis')}
          options={LISTING_BASES.map((value) => ({
            value,
            label: t(`activists.bases.${value}.label`),
            detail: t(`activists.bases.${value}.detail`),
          }))}
        />
        <TextField
          name="basisNote"
          label={t('activists.editor.basisNote')}
          hint={t('activists.editor.basisNoteHint')}
          lines={2}
          max={ACTIVIST_LIMITS.basisNote}
        />
      </Card>
    </>
  );
}

function SourceFields() {
  const { t } = useTranslation();
  const [{ value: links }, , { setValue }] = useField<string[]>('sourceLinks');
  return (
    <Card>
      <SectionHeading>{t('activists.entry.sources')}</SectionHeading>
      {links.map((_, index) => (
        <TextField
          key={index}
          name={`sourceLinks.${index}`}
          label={t('activists.editor.source', { number: index + 1 })}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          trailing={
            links.length > 1 && (
              <IconButton
                icon="close"
                color="muted"
                label={t('activists.editor.removeSource', { number: index + 1 })}
                onPress={() => setValue(links.filter((_link, other) => other !== index))}
              />
            )
          }
        />
      ))}
      {links.length < ACTIVIST_LIMITS.sourceLinks && (
        <Button
          compact
          variant="ghost"
          icon="plus"
          label={t('activists.editor.addSource')}
          onPress={() => setValue([...links, ''])}
        />
      )}
    </Card>
  );
}
