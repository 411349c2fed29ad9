import { StyleSheet } from 'react-native';
import { GUTTER, RADIUS, SHADOW } from '@/constants/layout';
import { Button, type ButtonProps } from './Button';

/** The create button that floats over a list. `PagedList` leaves room for it. */
export function Fab(props: ButtonProps) {
  return <Button icon="plus" {...props} style={styles.fab} />;
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: GUTTER,
    bottom: 32,
    paddingHorizontal: 20,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOW.raised,
  },
});
