import { useTranslation } from 'react-i18next';
import { QrForm } from '@/components/business/QrForm';
import { ProGate } from '@/components/pro/ProGate';
import { ReadView } from '@/components/ui/ReadView';
import { Screen } from '@/components/ui/Screen';
import { useQrCode } from '@/hooks/business/useBusiness';
import type { ScreenProps } from '@/navigation/route';

export function QrEditorScreen({ route, navigation }: ScreenProps<'QrEditor'>) {
  const { t } = useTranslation();
  const edited = route.params?.shortCode;
  return (
    <ProGate needs="runBusiness" reason={t('business.why.codes')}>
      {edited ? (
        <StoredCodeForm shortCode={edited} onSaved={navigation.goBack} />
      ) : (
        <QrForm onSaved={(shortCode) => navigation.replace('QrCode', { shortCode })} />
      )}
    </ProGate>
  );
}

function StoredCodeForm({ shortCode, onSaved }: { shortCode: string; onSaved(): void }) {
  const { t } = useTranslation();
  const code = useQrCode(shortCode);
  if (code.data) return <QrForm code={code.data} onSaved={onSaved} />;
  return (
    <Screen title={t('business.code.edit')} leading="close">
      <ReadView read={code} />
    </Screen>
  );
}
