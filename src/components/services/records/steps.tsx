import { useFormikContext } from 'formik';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { AGENCY_GUIDES, DHS_FOIA } from '@content/services/agencies';
import {
  AGENCIES,
  HEARING_LOCATION_MAX,
  RECORDS_WANTED_MAX,
  recordsForm,
  toggleRecordLine,
  type Agency,
  type RecordsForm,
} from '@domain/services/records';
import { ChoiceField, CountryField, TextField, useFormValue } from '@/components/forms/fields';
import { OfficialSource } from '@/components/migration/OfficialSource';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { Checkbox } from '@/components/ui/Toggle';
import { useFormat } from '@/hooks/useFormat';
import { RequestSummary } from '../RequestSummary';
import { AgencySource, AgencyTips } from './AgencyTips';
import { BirthDayField } from './BirthDayField';
import { NothingFiled } from './NothingFiled';

function useNaming() {
  const { t } = useTranslation();
  return (name: keyof RecordsForm) => ({ name, label: t(`services.fields.${name}`) });
}

function AgencyStep() {
  const { t } = useTranslation();
  const { language } = useFormat();
  const named = useNaming();
  const options = AGENCIES.map((value) => {
    const { need, shortName, holds } = AGENCY_GUIDES[value];
    return { value, label: need[language], detail: `${shortName[language]} · ${holds[language]}` };
  });
  return (
    <>
      <ChoiceField {...named('agency')} options={options} />
      <OfficialSource name={t('services.records.dhsSource')} source={DHS_FOIA} />
    </>
  );
}

function RecordsStep() {
  const { t } = useTranslation();
  const { language } = useFormat();
  const named = useNaming();
  const agency = useFormValue<Agency>('agency').value;
  const wanted = useFormValue<string>('recordsWanted');
  const guide = AGENCY_GUIDES[agency];
  return (
    <>
      <AgencyTips guide={guide} />
      <Stack gap={0}>
        {guide.commonRecords.map((record) => (
          <Checkbox
            key={record.en}
            label={record[language]}
            value={wanted.value.split('\n').includes(record.en)}
            onChange={() => wanted.onChange(toggleRecordLine(wanted.value, record.en))}
          />
        ))}
      </Stack>
      <TextField
        {...named('recordsWanted')}
        hint={t('services.hints.recordsWanted')}
        lines={3}
        max={RECORDS_WANTED_MAX}
      />
      {agency === 'eoir' && (
        <TextField
          {...named('hearingLocation')}
          maxLength={HEARING_LOCATION_MAX}
          optional
          hint={t('services.hints.hearingLocation')}
        />
      )}
      <AgencySource guide={guide} />
    </>
  );
}

function IdentityStep() {
  const { t } = useTranslation();
  const named = useNaming();
  return (
    <>
      <TextField
        {...named('fullName')}
        hint={t('services.hints.fullName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField
        {...named('otherNames')}
        optional
        hint={t('services.hints.otherNames')}
        autoCapitalize="words"
      />
      <BirthDayField {...named('birthDay')} />
      <CountryField {...named('birthCountry')} />
      <TextField
        {...named('birthPlace')}
        hint={t('services.hints.birthPlace')}
        autoCapitalize="words"
      />
      <CountryField {...named('citizenship')} />
      <TextField
        {...named('aNumber')}
        optional
        hint={t('services.hints.aNumber')}
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}

function AddressStep() {
  const { t } = useTranslation();
  const named = useNaming();
  return (
    <>
      <TextField
        {...named('address')}
        hint={t('services.hints.address')}
        lines={2}
        autoComplete="street-address"
      />
      <CountryField {...named('addressCountry')} hint={t('services.hints.addressCountry')} />
    </>
  );
}

function ReviewStep() {
  const formData = recordsForm.parse(useFormikContext().values);
  return (
    <>
      <NothingFiled />
      <Card inset>
        <RequestSummary content={{ type: 'records', formData }} />
      </Card>
    </>
  );
}

export const RECORDS_STEPS = [
  { id: 'agency', Body: AgencyStep, fields: ['agency'] },
  { id: 'records', Body: RecordsStep, fields: ['recordsWanted', 'hearingLocation'] },
  {
    id: 'identity',
    Body: IdentityStep,
    fields: [
      'fullName',
      'otherNames',
      'birthDay',
      'birthCountry',
      'birthPlace',
      'citizenship',
      'aNumber',
    ],
  },
  { id: 'address', Body: AddressStep, fields: ['address', 'addressCountry'] },
  { id: 'review', Body: ReviewStep, fields: [] },
] as const satisfies { id: string; Body: ComponentType; fields: (keyof RecordsForm)[] }[];
