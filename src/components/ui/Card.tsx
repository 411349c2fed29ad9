import { View, type ViewProps } from 'react-native';
import { GUTTER, RADIUS, SHADOW } from '@/constants/layout';
import { makeStyles } from '@/context/theme';
import { Touchable } from './Touchable';

interface Props extends Pick<ViewProps, 'children' | 'style' | 'aria-label' | 'testID'> {
  onPress?(): unknown;
  gap?: number;
  /** No padding, for a picture or rows that reach the edge. */
  flush?: boolean;
  /** A grey panel with no border, for use on a card-coloured ground. */
  inset?: boolean;
}

export function Card({ onPress, flush, gap = flush ? 0 : 12, inset, style, ...props }: Props) {
  const styles = useStyles();
  const look = [
    styles.shape,
    inset ? styles.inset : styles.raised,
    !flush && styles.padded,
    { gap },
    style,
  ];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

const useStyles = makeStyles((colors) => ({
  shape: { borderRadius: RADIUS.card, overflow: 'hidden' },
  raised: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: SHADOW.card,
  },
  inset: { backgroundColor: colors.page },
  padded: { padding: GUTTER },
}));
