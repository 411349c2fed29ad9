import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LEGAL_PAGES } from '@domain/account/legal';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row justify="center" gap={0} wrap>
      {LEGAL_PAGES.map((page) => (
        <Touchable
          key={page}
          onPress={() => navigation.navigate('Legal', { page })}
          style={styles.target}
        >
          <Text variant="small" color="muted" style={styles.link}>
            {t(`account.legal.${page}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 10 },
  link: { textDecorationLine: 'underline' },
});
