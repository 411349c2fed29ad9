import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { makeStyles } from '@/context/theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  /** Newest first. */
  entries: { title: string; when?: string; detail?: ReactNode }[];
  /** The mark of the newest entry. */
  icon?: IconName;
  color?: ColorName;
}

export function Timeline({ entries, icon = 'record-circle', color = 'brand' }: Props) {
  const styles = useStyles();
  return (
    <View role="list">
      {entries.map(({ title, when, detail }, index) => {
        const hasNext = index < entries.length - 1;
        return (
          <Row key={index} role="listitem" gap={12} align="stretch">
            <Stack gap={0} align="center">
              <View style={styles.mark}>
                {index === 0 ? <Icon name={icon} color={color} /> : <View style={styles.dot} />}
              </View>
              {hasNext && <View style={styles.line} />}
            </Stack>
            <Stack gap={2} grow style={hasNext && styles.spaced}>
              <Text variant={index === 0 ? 'strong' : 'small'}>{title}</Text>
              {when ? (
                <Text variant="caption" color="muted">
                  {when}
                </Text>
              ) : null}
              {detail}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  mark: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.fieldBorder },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: 12 },
}));
