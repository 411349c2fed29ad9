import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LegalPageName } from '@domain/account/legal';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';

interface Props extends Pick<TouchableProps, 'role'> {
  page: LegalPageName;
  variant: 'small' | 'caption';
}

export function LegalLink({ page, variant, ...touchable }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      {...touchable}
      onPress={() => navigation.navigate('Legal', { page })}
      style={styles.target}
    >
      <Text variant={variant} color="muted" style={styles.link}>
        {t(`account.legal.${page}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 10 },
  link: { textDecorationLine: 'underline' },
});
