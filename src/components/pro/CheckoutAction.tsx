import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Checkout } from '@/hooks/pro/useCheckout';
import { useSession } from '@/state/session';

/** The next step. Buying is never offered while an earlier payment is unsettled. */
export function CheckoutAction({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const { keptReceipt, outcome, plan, buy, verify } = checkout;
  const wasPro = useSession((session) => Boolean(session.account?.proUntil));
  const product = checkout.product.data;
  if (keptReceipt) {
    return (
      <Button
        variant="accent"
        label={t('pro.verifyAgain')}
        write={verify}
        onPress={() => verify.run(keptReceipt)}
      />
    );
  }
  if (outcome === 'pending') {
    return (
      <Button
        label={t('pro.checkPayment')}
        write={{ isBusy: plan.isFetching }}
        onPress={plan.refetch}
      />
    );
  }
  if (!product) return null;
  return (
    <Stack gap={8}>
      <Button
        variant="accent"
        label={wasPro ? t('pro.renew') : t('pro.buy')}
        write={buy}
        onPress={() => buy.run(product)}
      />
      <Text variant="caption" color="muted" center>
        {t('pro.renewalTerms', { price: product.price })}
      </Text>
    </Stack>
  );
}
