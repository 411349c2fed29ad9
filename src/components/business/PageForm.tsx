import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/files/PhotoField';
import { Form, SelectField, TextField } from '@/components/forms/fields';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { RADIUS } from '@/constants/layout';
import { makeStyles } from '@/context/theme';
import { usePageForm } from '@/hooks/business/usePageForm';
import { useRoom } from '@/hooks/useRoom';
import { PAGE_DESCRIPTION_MAX, PAGE_NAME_MAX, type BusinessPage } from '@domain/business/page';
import { LANGUAGES } from '@domain/common/language';
import { HoursField } from './HoursField';
import { PagePreview } from './PagePreview';
import { PhoneFields } from './PhoneFields';
import { SlugField } from './SlugField';
import { ThemeField } from './ThemeField';

export function PageForm({ page }: { page: BusinessPage | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const { isShort } = useRoom();
  const { form, save, rename, submit } = usePageForm(page, navigation.goBack);

  const saveAs = (published: boolean) => ({
    write: { ...save, isBusy: save.isBusy && form.values.published === published },
    async onPress() {
      if (!(await submit(published))) setIsPreviewing(false);
    },
  });

  return (
    <Screen
      title={t('business.page.title')}
      leading="close"
      surface="card"
      padded={!isPreviewing}
      below={
        <Segmented
          options={[
            { value: false, label: t('common.edit') },
            { value: true, label: t('business.page.preview') },
          ]}
          value={isPreviewing}
          onChange={setIsPreviewing}
        />
      }
      footer={
        page?.published ? (
          <Button variant="accent" label={t('business.saveChanges')} {...saveAs(true)} />
        ) : (
          <Row wrap>
            <Button grow variant="outline" label={t('common.save')} {...saveAs(false)} />
            <Button grow variant="accent" label={t('business.page.publish')} {...saveAs(true)} />
          </Row>
        )
      }
    >
      {/* On a short screen, a glimpse of the page would push the fields out of view. */}
      {(isPreviewing || !isShort) && (
        <PagePreview values={form.values} style={isPreviewing ? styles.whole : styles.glimpse} />
      )}
      {/* Hidden rather than unmounted, so that a logo goes on uploading. */}
      <Stack gap={16} style={isPreviewing && styles.hidden}>
        <Form form={form}>
          <TextField
            name="name"
            label={t('business.page.name')}
            max={PAGE_NAME_MAX}
            autoCapitalize="words"
            onChangeText={rename}
          />
          <SlugField />
          <ThemeField />
          <PhotoField name="logoId" purpose="logo" label={t('business.page.logo')} optional />
          <TextField
            name="description"
            label={t('business.page.description')}
            hint={t('business.page.descriptionHint')}
            max={PAGE_DESCRIPTION_MAX}
            lines={4}
          />
          <PhoneFields />
          <HoursField />
          <SelectField
            name="language"
            label={t('business.page.language')}
            options={LANGUAGES.map((value) => ({
              value,
              label: t(`business.page.languages.${value}`),
            }))}
          />
        </Form>
      </Stack>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  glimpse: {
    height: 244,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.page,
  },
  whole: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  hidden: { display: 'none' },
}));
