import type { Assistant } from '@domain/assistants/guide';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';

export const ASSISTANT_LOOKS: Record<Assistant, { icon: IconName; tone: Tone }> = {
  migration: { icon: 'compass-outline', tone: 'brand' },
  dignity: { icon: 'scale-balance', tone: 'accent' },
  cooking: { icon: 'pot-steam-outline', tone: 'danger' },
  customs: { icon: 'bag-suitcase-outline', tone: 'success' },
  citizenship: { icon: 'flag-variant-outline', tone: 'brand' },
};
