import { useTranslation } from 'react-i18next';
import { formatCountdown, isRunning } from '@domain/recipes/timers';
import { Chip } from '@/components/ui/Chips';
import { useTimeLeft } from '@/hooks/recipes/useTimeLeft';
import type { StepTimer } from '@/state/cooking';

/** Keeps another step's timer in sight, and leads back to that step. */
export function TimerChip({
  entry: { step, timer },
  onPress,
}: {
  entry: StepTimer;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const left = useTimeLeft(timer);
  const counting = isRunning(timer) ? 'timer-outline' : 'pause';
  return (
    <Chip
      icon={left ? counting : 'bell-ring'}
      label={t('recipes.timer.ofStep', {
        step: step + 1,
        left: left ? formatCountdown(left) : t('recipes.timer.over'),
      })}
      onPress={onPress}
    />
  );
}
