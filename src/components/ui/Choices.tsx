import { RADIUS } from '@/constants/layout';
import { makeStyles } from '@/context/theme';
import { Icon } from './Icon';
import { Stack } from './Layout';
import type { Option, Picking } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoicesProps<Value> extends Picking<Value> {
  options: readonly (Option<Value> & { detail?: string })[];
  label?: string;
}

/** Large tiles, of which one is chosen. */
export function Choices<Value>({ options, value, onChange, label }: ChoicesProps<Value>) {
  const styles = useStyles();
  return (
    <Stack gap={8} role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.tile, isChosen && styles.chosen]}
          >
            <Icon
              name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
              color={isChosen ? 'brand' : 'fieldBorder'}
            />
            <Stack gap={2} grow>
              <Text variant={option.detail ? 'strong' : 'body'}>{option.label}</Text>
              {option.detail ? (
                <Text variant="small" color="muted">
                  {option.detail}
                </Text>
              ) : null}
            </Stack>
          </Touchable>
        );
      })}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brandSoft },
}));
