import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row, Stack } from '@/components/ui/Layout';
import { ReadView } from '@/components/ui/ReadView';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/layout';
import type { Read } from '@/hooks/useRead';
import type { Product } from '@/services/billing';

export function OfferCard({ product }: { product: Read<Product | null> }) {
  const { t } = useTranslation();
  return (
    <ReadView
      read={product}
      skeleton={<SkeletonCards count={1} withCover />}
      empty={{
        icon: 'store-off-outline',
        title: t('pro.unavailable.title'),
        message: t('pro.unavailable.message'),
      }}
    >
      {({ price }) => (
        <Card style={styles.card}>
          <Stack gap={8} align="center">
            <IconDisc icon="star-four-points" tone="solid" size={72} />
            <Row wrap gap={4} align="baseline" justify="center" accessible>
              <Text variant="display" style={styles.price}>
                {price}
              </Text>
              <Text color="muted">{t('pro.aMonth')}</Text>
            </Row>
            <Text variant="small" color="muted" center>
              {t('pro.ifYouLeave')}
            </Text>
          </Stack>
        </Card>
      )}
    </ReadView>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.sheet },
  price: { fontSize: 42, lineHeight: 50, letterSpacing: -1 },
});
