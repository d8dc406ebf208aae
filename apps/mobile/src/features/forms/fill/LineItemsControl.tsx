import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { View, type TextInput as NativeTextInput } from 'react-native';

import { useDevice } from '../../../device/DeviceContext';
import { ErrorText, Field } from '../../../ui/Field';
import { IconButton } from '../../../ui/IconButton';
import { TextInput } from '../../../ui/TextInput';
import { createStyles } from '../../../ui/theme';
import { sizes, spacing } from '../../../ui/tokens';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { AddRow } from '../AddRow';
import { LineTable } from '../LineTable';
import { listFilledLines, type LineEntry } from '../rules/entries';
import { selectErrorsAt, type FieldErrors } from '../rules/errorCodes';
import { formatMoney, parseAmount, sumAmounts } from '../rules/money';
import { MAX_LINE_ITEM_COUNT } from '../rules/validation';
import type { ControlProps } from './controlProps';
import { DESCRIPTION_ERROR_TEXTS, getFieldErrorText } from './errorTexts';
import { useAmountInput } from './useAmountInput';

const INITIAL_LINES: LineEntry[] = [{ id: 'initial', description: '', amountText: '' }];

interface LineRowProps {
  line: LineEntry;
  name: string;
  errors: FieldErrors;
  currency: string;
  autoFocus: boolean;
  onChange: (line: LineEntry) => void;
  onRemove: () => void;
}

function LineRow({ line, name, errors, currency, autoFocus, onChange, onRemove }: LineRowProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const amountRef = useRef<NativeTextInput>(null);
  const amountProps = useAmountInput(line.amountText, currency);
  const descriptionError = errors.description && DESCRIPTION_ERROR_TEXTS[errors.description];
  const amountError = getFieldErrorText('money', errors.amount, { typedText: line.amountText, currency });
  return (
    <View style={styles.line}>
      <View style={[styles.inputs, hasLargeText && styles.wrappingInputs]}>
        <TextInput
          accessibilityLabel={`${name} description`}
          placeholder="What was it?"
          autoFocus={autoFocus}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => amountRef.current?.focus()}
          value={line.description}
          onChangeText={(description) => onChange({ ...line, description })}
          style={[styles.description, hasLargeText && styles.wideDescription]}
        />
        <TextInput
          {...amountProps}
          ref={amountRef}
          accessibilityLabel={`${name} amount`}
          onChangeText={(amountText) => onChange({ ...line, amountText })}
          style={styles.amount}
        />
        <IconButton icon={X} color="textMuted" label={`Remove ${line.description || name}`} onPress={onRemove} />
      </View>
      {(descriptionError ?? amountError) && (
        <View style={styles.errors}>
          <ErrorText text={descriptionError} />
          <ErrorText text={amountError} />
        </View>
      )}
    </View>
  );
}

export function LineItemsControl({ frame, entry, errors, currency, onChange }: ControlProps) {
  const { generateUuid } = useDevice();
  const [addedLineId, setAddedLineId] = useState<string>();
  const lines = entry.lines ?? INITIAL_LINES;
  const filledLines = listFilledLines(entry);
  const total = sumAmounts(
    filledLines.map(({ amountText }) => ({ amount: parseAmount(amountText, currency).value ?? 0 })),
  );

  function addLine() {
    const id = generateUuid();
    setAddedLineId(id);
    onChange({ lines: [...lines, { id, description: '', amountText: '' }] });
  }

  return (
    <Field {...frame}>
      <LineTable totalText={formatMoney(total, currency)} isInvalid={!!frame.error}>
        {lines.map((line, index) => (
          <LineRow
            key={line.id}
            line={line}
            name={`Item ${index + 1}`}
            errors={selectErrorsAt(errors, String(filledLines.indexOf(line)))}
            currency={currency}
            autoFocus={line.id === addedLineId}
            onChange={(changedLine) =>
              onChange({ lines: lines.map((other) => (other === line ? changedLine : other)) })
            }
            onRemove={() => onChange({ lines: lines.filter((other) => other !== line) })}
          />
        ))}
        {lines.length < MAX_LINE_ITEM_COUNT && <AddRow label="Add item" onPress={addLine} />}
      </LineTable>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  line: { paddingLeft: 14, borderBottomWidth: 1, borderBottomColor: colors.border },
  inputs: { flexDirection: 'row', alignItems: 'center' },
  description: { flex: 3, minHeight: sizes.input, paddingHorizontal: 0 },
  wrappingInputs: { flexWrap: 'wrap' },
  wideDescription: { minWidth: '100%' },
  amount: { flex: 2, minHeight: sizes.input, paddingHorizontal: 0, marginLeft: spacing.sm, textAlign: 'right' },
  errors: { gap: spacing.xs, paddingRight: 14, paddingBottom: 10 },
}));
