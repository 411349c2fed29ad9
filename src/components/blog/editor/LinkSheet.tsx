import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { webAddress } from '@domain/common/schemas';
import { Form, TextField } from '@/components/forms/fields';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useForm } from '@/hooks/useForm';

const schema = z.object({ address: webAddress });

interface Props {
  link?: string;
  onLink(address: string): unknown;
  onClose(): void;
}

export function LinkSheet({ link, onLink, onClose }: Props) {
  const { t } = useTranslation();
  function apply(address: string) {
    onClose();
    onLink(address);
  }
  const form = useForm({
    schema,
    initial: { address: link ?? '' },
    onSubmit: ({ address }) => apply(address),
  });
  return (
    <Sheet title={t('blog.editor.link.title')} onClose={onClose}>
      <Form form={form}>
        <TextField
          name="address"
          label={t('blog.editor.link.address')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={form.submitForm}
        />
        <Button label={t('blog.editor.link.apply')} onPress={form.submitForm} />
        {link ? (
          <Button variant="ghost" label={t('blog.editor.link.remove')} onPress={() => apply('')} />
        ) : null}
      </Form>
    </Sheet>
  );
}
