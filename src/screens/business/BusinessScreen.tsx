import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PageCard } from '@/components/business/PageCard';
import { QrCodeList } from '@/components/business/QrCodeList';
import { ProGate } from '@/components/pro/ProGate';
import { Button } from '@/components/ui/Button';
import { PromptCard } from '@/components/ui/PromptCard';
import { ReadView } from '@/components/ui/ReadView';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useBusinessPage, useQrCodes } from '@/hooks/business/useBusiness';
import { useIsPro } from '@/hooks/pro/usePlan';

export function BusinessScreen() {
  const { t } = useTranslation();
  return (
    <ProGate needs="retireBusiness" reason={t('business.why.all')}>
      <Dashboard />
    </ProGate>
  );
}

function Dashboard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const codes = useQrCodes();
  const page = useBusinessPage();
  return (
    <Screen
      title={t('business.title')}
      read={{ ...codes, refetch: () => Promise.all([codes.refetch(), page.refetch()]) }}
      footer={
        <Button
          variant={isPro ? 'accent' : 'outline'}
          icon={isPro ? 'plus' : 'lock-outline'}
          label={t('business.code.new')}
          onPress={() => navigation.navigate('QrEditor')}
        />
      }
    >
      {!isPro && (
        <PromptCard
          icon="star-four-points-outline"
          tone="accent"
          title={t('pro.lapsed')}
          message={t('business.lapsed')}
          action={{
            variant: 'accent',
            label: t('pro.renew'),
            onPress: () => navigation.navigate('Upgrade'),
          }}
        />
      )}
      <SectionHeading>{t('business.page.title')}</SectionHeading>
      {page.data === null ? (
        <PromptCard
          icon="web"
          title={t('business.page.none')}
          message={t('business.page.noneDetail')}
          action={{
            icon: 'plus',
            label: t('business.page.create'),
            onPress: () => navigation.navigate('PageBuilder'),
          }}
        />
      ) : (
        <ReadView read={page} skeleton={<SkeletonCards count={1} withCover />}>
          {(stored) => <PageCard page={stored} />}
        </ReadView>
      )}
      <SectionHeading>{t('business.code.all')}</SectionHeading>
      <QrCodeList />
    </Screen>
  );
}
