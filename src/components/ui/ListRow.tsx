import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Divider, Stack } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'role' | 'aria-checked' | 'disabled'
> {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Smaller type, for a row inside a form. */
  dense?: boolean;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  dense,
  leading,
  trailing,
  ...touch
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconDisc icon={icon} tone={tone} size={38} /> : leading}
      <Stack gap={2} grow>
        <Text variant={dense ? 'label' : 'strong'}>{title}</Text>
        {detail ? (
          <Text variant={dense ? 'caption' : 'small'} color="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {trailing === undefined
        ? touch.onPress && <Icon name="chevron-right" color="muted" />
        : trailing}
    </>
  );
  return touch.onPress ? (
    <Touchable {...touch} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** Rows in one card, with a rule between them. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
});
