import type { PropsWithChildren } from 'react';
import { TONES, type Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/context/theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
}

export function Callout({
  message,
  title,
  tone = 'brand',
  icon = 'information-outline',
  children,
}: PropsWithChildren<Props>) {
  const { ink, ground } = TONES[tone];
  const look = { padding: 12, borderRadius: RADIUS.control, backgroundColor: useColors()[ground] };
  return (
    <Row gap={10} align="flex-start" role={tone === 'danger' ? 'alert' : undefined} style={look}>
      <Icon name={icon} size={20} color={ink} />
      <Stack gap={4} grow>
        {title ? (
          <Text variant="label" color={ink}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" color={title ? 'text' : ink}>
          {message}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}
