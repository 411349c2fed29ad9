import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCheckout } from '@/hooks/pro/useCheckout';
import { useIsPro } from '@/hooks/pro/usePlan';
import { useRoom } from '@/hooks/useRoom';
import { Benefits } from './Benefits';
import { CheckoutAction } from './CheckoutAction';
import { CheckoutNotice } from './CheckoutNotice';
import { OfferCard } from './OfferCard';
import { PlanCard } from './PlanCard';
import { PurchaseTerms } from './PurchaseTerms';

/** The offer, or the plan of someone who has it. `reason` says why they landed here. */
export function Upgrade({ reason }: { reason?: string }) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const checkout = useCheckout();
  const { restore, product, plan } = checkout;
  const pitch = [reason, t('pro.pitch')].filter(Boolean).join(' ');
  // On a short screen, a tall header and the footer would leave no room for the offer.
  const { isShort } = useRoom();
  const offer = !isPro && <OfferCard product={product} />;
  return (
    <Screen
      header="brand"
      leading="close"
      read={isPro ? plan : product}
      actions={
        <Button
          variant="glass"
          compact
          label={t('pro.restore')}
          write={restore}
          style={styles.restore}
          onPress={() => restore.run()}
        />
      }
      title={isShort && 'Pro'}
      below={
        !isShort && (
          <Stack gap={8} style={styles.pitch}>
            <Row accessible role="heading" aria-label={t('pro.name')}>
              <Text variant="display" color="white" serif style={styles.wordmark}>
                Orillas
              </Text>
              <Stack>
                <Pill label="PRO" tone="solid" />
              </Stack>
            </Row>
            <Text color="onGradientMuted">{pitch}</Text>
          </Stack>
        )
      }
      footer={
        <Stack gap={10} aria-live="polite">
          <CheckoutNotice checkout={checkout} />
          {!isPro && <CheckoutAction checkout={checkout} />}
          <PurchaseTerms />
        </Stack>
      }
    >
      {isShort && <Text variant="strong">{pitch}</Text>}
      {isPro && <PlanCard />}
      {isShort && offer}
      <Benefits />
      {!isShort && offer}
      {!isPro && <PlanCard />}
      <Text variant="caption" color="muted" center>
        {t('pro.freeForAll')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  restore: { backgroundColor: 'transparent' },
  pitch: { paddingHorizontal: 4, paddingBottom: 12 },
  wordmark: { fontSize: 32, lineHeight: 40 },
});
