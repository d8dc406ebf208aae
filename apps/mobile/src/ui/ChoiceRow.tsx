import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { createStyles } from './theme';
import { radii } from './tokens';

interface ChoiceRowProps extends Omit<ListRowProps, 'role' | 'trailing'> {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
}

export function ChoiceRow({ isChecked, ...props }: ChoiceRowProps) {
  const styles = useStyles();
  const mark = (
    <View style={[styles.mark, styles[props.role], isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={16} color="onPrimary" />}
    </View>
  );
  return <ListRow {...props} aria-checked={isChecked} trailing={mark} />;
}

const useStyles = createStyles((colors) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: 6 },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
