import type { Localized } from '@domain/common/language';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import type { TextVariant } from '@/constants/typography';

interface Props {
  text: Localized;
  variant: TextVariant;
  color?: ColorName;
  role?: 'heading';
  grow?: boolean;
}

/** The interview is in English, so English leads whatever the app's language. */
export function Bilingual({ text, grow, ...english }: Props) {
  return (
    <Stack gap={2} grow={grow}>
      <Text {...english} accessibilityLanguage="en">
        {text.en}
      </Text>
      {text.es !== text.en && (
        <Text variant={english.role ? 'body' : 'small'} color="muted" accessibilityLanguage="es">
          {text.es}
        </Text>
      )}
    </Stack>
  );
}
