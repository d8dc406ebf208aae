import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '../../ui/BottomBar';
import { Button, type ButtonProps } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { useIsReadOnly } from './trial';
import { UpgradeNotice } from './UpgradeNotice';

interface ButtonPairProps {
  /** An entry that is false is left out. */
  buttons: [ButtonProps | false, ButtonProps | false];
  errorText?: string;
  /** Goes above the buttons. */
  children?: ReactNode;
}

/** A SubmitBar with a second write beside the primary one. */
export function ButtonPair({ buttons, errorText, children }: ButtonPairProps) {
  if (useIsReadOnly()) return <UpgradeNotice />;
  return (
    <BottomBar>
      {children}
      <ErrorText text={errorText} />
      <View style={styles.row}>
        {buttons
          .filter((button) => button !== false)
          .map((button) => (
            <View key={button.label} style={styles.cell}>
              <Button {...button} />
            </View>
          ))}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 10 }, cell: { flex: 1 } });
