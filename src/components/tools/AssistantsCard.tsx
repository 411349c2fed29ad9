import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER, RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { makeStyles } from '@/context/theme';

export function AssistantsCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Assistants')}>
      <Gradient style={styles.card}>
        <Row gap={12}>
          <IconDisc icon="chat-processing-outline" tone="solid" />
          <Stack gap={0} grow>
            <Text variant="subheading" color="white">
              {t('tools.assistants.title')}
            </Text>
            <Text variant="small" color="onGradientMuted">
              {t('tools.assistants.detail')}
            </Text>
          </Stack>
        </Row>
        <Row style={styles.prompt}>
          <Text color="muted" grow>
            {t('tools.assistants.prompt')}
          </Text>
          <Icon name="arrow-right" size={20} color="brand" />
        </Row>
      </Gradient>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: 12, padding: GUTTER, borderRadius: RADIUS.card },
  prompt: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
