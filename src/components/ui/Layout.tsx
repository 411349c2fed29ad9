import { View, type ViewProps, type ViewStyle } from 'react-native';
import { GUTTER } from '@/constants/layout';
import { useColors } from '@/context/theme';

interface Props extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
  padded?: boolean;
}

export function Stack({ gap = 12, align, justify, grow, padded, style, ...props }: Props) {
  const layout = { gap, alignItems: align, justifyContent: justify };
  return (
    <View {...props} style={[layout, grow && { flex: 1 }, padded && { padding: GUTTER }, style]} />
  );
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }) {
  return (
    <Stack
      gap={8}
      align="center"
      {...props}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}
