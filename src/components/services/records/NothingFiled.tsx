import { NOTHING_FILED } from '@content/services/filing';
import { Callout } from '@/components/ui/Callout';
import { useFormat } from '@/hooks/useFormat';

export function NothingFiled() {
  const { language } = useFormat();
  return (
    <Callout
      tone="accent"
      icon="alert-outline"
      title={NOTHING_FILED.title[language]}
      message={NOTHING_FILED.body[language]}
    />
  );
}
