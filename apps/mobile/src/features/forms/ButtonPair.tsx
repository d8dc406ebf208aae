import { StyleSheet, View } from 'react-native';

import { BottomBar } from '../../ui/BottomBar';
import { Button, type ButtonProps } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { useIsReadOnly } from '../org/trial';
import { UpgradeNotice } from '../org/UpgradeNotice';

/** A SubmitBar with a second write beside the primary one. */
export function ButtonPair({ buttons, errorText }: { buttons: [ButtonProps, ButtonProps]; errorText?: string }) {
  if (useIsReadOnly()) return <UpgradeNotice />;
  return (
    <BottomBar>
      <ErrorText text={errorText} />
      <View style={styles.row}>
        {buttons.map((button) => (
          <View key={button.label} style={styles.cell}>
            <Button {...button} />
          </View>
        ))}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 10 }, cell: { flex: 1 } });
