import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/layout';
import { makeStyles } from '@/context/theme';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
}

export function DashedPicker({ icon, label, style, ...touch }: Props) {
  return (
    <Touchable {...touch} style={[useStyles().picker, style]}>
      <Icon name={icon} size={28} color="brand" />
      <Text variant="label" color="brand" center>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  picker: {
    minHeight: 104,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    backgroundColor: colors.page,
  },
}));
