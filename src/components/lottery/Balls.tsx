import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/layout';
import { makeStyles } from '@/context/theme';

interface Props {
  name: string;
  /** One for each ball. A number that is not published leaves its ball hollow. */
  numbers: readonly (string | undefined)[];
  size?: number;
  isFeatured?: boolean;
}

export function Balls({ name, numbers, size = 54, isFeatured }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPublished = numbers.every(Boolean);
  return (
    <Stack
      gap={8}
      align="center"
      accessible
      role="img"
      aria-label={`${name}: ${isPublished ? numbers.join(' ') : t('lottery.unpublished')}`}
    >
      <Text variant="label" color="onGradientMuted">
        {name}
      </Text>
      <Row>
        {numbers.map((number, place) => (
          <View
            key={place}
            style={[
              styles.ball,
              isFeatured && styles.featured,
              !number && styles.hollow,
              { width: size, height: size },
            ]}
          >
            <Text
              variant="display"
              color="navy"
              allowFontScaling={false}
              style={{ fontSize: size * 0.46, lineHeight: size * 0.6 }}
            >
              {number}
            </Text>
          </View>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  ball: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.white,
  },
  featured: { backgroundColor: colors.accent },
  hollow: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.onGradientMuted,
    backgroundColor: 'transparent',
  },
}));
