import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';
import { createStyles } from './theme';
import { radii, sizes, spacing } from './tokens';

interface SearchFieldProps extends TextInputProps {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon icon={Search} size={18} color="textMuted" />
      <TextInput
        accessibilityLabel={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton icon={X} label="Clear search" color="textMuted" onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
}));
