import type { Localized } from '@domain/common/language';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/layout';
import { makeStyles } from '@/context/theme';
import { Bilingual } from './Bilingual';

const MARKS = {
  right: { icon: 'check-circle', color: 'success' },
  wrong: { icon: 'close-circle', color: 'danger' },
  none: { icon: 'radiobox-blank', color: 'fieldBorder' },
} as const;

interface Props {
  text: Localized;
  isRight: boolean;
  isChosen: boolean;
  isAnswered: boolean;
  onPress(): void;
}

export function QuizOption({ text, isRight, isChosen, isAnswered, onPress }: Props) {
  const styles = useStyles();
  const verdict = isRight ? 'right' : 'wrong';
  const mark = isChosen || (isAnswered && isRight) ? verdict : 'none';
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      disabled={isAnswered}
      onPress={onPress}
      style={[styles.option, styles[mark]]}
    >
      <Icon name={MARKS[mark].icon} color={MARKS[mark].color} />
      <Bilingual text={text} variant="strong" grow />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  none: { borderColor: colors.border },
  right: { borderColor: colors.success, backgroundColor: colors.successSoft },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
}));
