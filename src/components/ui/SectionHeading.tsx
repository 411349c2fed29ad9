import type { TextProps } from 'react-native';
import { Text } from './Text';

export function SectionHeading(props: Pick<TextProps, 'children' | 'style'>) {
  return <Text variant="subheading" role="heading" {...props} />;
}
