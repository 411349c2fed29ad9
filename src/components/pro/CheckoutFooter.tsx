import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';
import type { Checkout } from '@/hooks/pro/useCheckout';

/** The next step. Buying is never offered while an earlier payment is unsettled. */
export function CheckoutAction({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const { keptReceipt, outcome, plan, buy, verify } = checkout;
  const product = checkout.product.data;
  if (keptReceipt) {
    return (
      <Button
        variant="accent"
        label={t('pro.verifyAgain')}
        write={buy.isBusy ? buy : verify}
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
        label={plan.data ? t('pro.renew') : t('pro.buy')}
        write={buy}
        onPress={() => buy.run(product)}
      />
      <Text variant="caption" color="muted" center>
        {t('pro.renewalTerms', { price: product.price })}
      </Text>
    </Stack>
  );
}

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap={0} justify="center" style={styles.links}>
      {(['terms', 'privacy'] as const).map((page) => (
        <Touchable
          key={page}
          role="link"
          style={styles.link}
          onPress={() => navigation.navigate('Legal', { page })}
        >
          <Text variant="caption" color="muted" style={styles.underlined}>
            {t(`pro.${page}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The targets are taller than their words, and reach into the space around them.
  links: { marginVertical: -10 },
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 10 },
  underlined: { textDecorationLine: 'underline' },
});
