import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { Field } from '../../../ui/Field';
import { IconButton } from '../../../ui/IconButton';
import { TextInput } from '../../../ui/TextInput';
import { createStyles } from '../../../ui/theme';
import { radii, sizes } from '../../../ui/tokens';
import { AddRow } from '../AddRow';
import { MAX_LABEL_LENGTH, MAX_OPTION_COUNT } from '../rules/validation';

/** The options of a choice field. The server drops blank ones. */
export function OptionList({ options, onChange }: { options: string[]; onChange: (options: string[]) => void }) {
  const styles = useStyles();
  const [addedIndex, setAddedIndex] = useState<number>();
  const hasRoom = options.length < MAX_OPTION_COUNT;

  function addOption() {
    setAddedIndex(options.length);
    onChange([...options, '']);
  }

  return (
    <Field label="Options">
      <View style={styles.list}>
        {options.map((option, index) => (
          <View key={index} style={styles.row}>
            <TextInput
              accessibilityLabel={`Option ${index + 1}`}
              placeholder={`Option ${index + 1}`}
              autoFocus={index === addedIndex}
              maxLength={MAX_LABEL_LENGTH}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => hasRoom && option.trim() !== '' && addOption()}
              value={option}
              onChangeText={(text) =>
                onChange(options.map((other, otherIndex) => (otherIndex === index ? text : other)))
              }
              style={styles.input}
            />
            <IconButton
              icon={X}
              color="textMuted"
              label={`Remove option ${index + 1}`}
              onPress={() => onChange(options.filter((_other, otherIndex) => otherIndex !== index))}
            />
          </View>
        ))}
        {hasRoom && <AddRow label="Add option" onPress={addOption} />}
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  list: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.border },
  input: { flex: 1, minHeight: sizes.input, paddingLeft: 14 },
}));
