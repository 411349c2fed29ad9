import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';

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
