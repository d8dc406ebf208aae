import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const MARKS = { radio: [Circle, CircleCheck], checkbox: [Square, SquareCheck] } as const;

interface ChoiceRowProps extends Omit<ListRowProps, 'role' | 'trailing'> {
  role: keyof typeof MARKS;
  isChecked: boolean;
}

export function ChoiceRow({ isChecked, ...props }: ChoiceRowProps) {
  const mark = (
    <Icon icon={MARKS[props.role][isChecked ? 1 : 0]} size={22} color={isChecked ? 'primary' : 'inputBorder'} />
  );
  return <ListRow {...props} aria-checked={isChecked} trailing={mark} />;
}
