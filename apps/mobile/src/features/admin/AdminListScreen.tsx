import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CreateActionHost } from '../common/CreateAction';
import { MemberScreen } from '../common/MemberScreen';
import { useIsReadOnly } from '../org/trial';
import { UpgradeNotice } from '../org/UpgradeNotice';

interface AdminListScreenProps {
  title: string;
  subtitle?: string;
  createLabel: string;
  onCreate: () => void;
  children: ReactNode;
}

/** A list with its create button, which the upgrade notice replaces once the trial has ended. */
export function AdminListScreen({ title, subtitle, createLabel, onCreate, children }: AdminListScreenProps) {
  return (
    <MemberScreen title={title} subtitle={subtitle}>
      <CreateActionHost label={createLabel} onPress={onCreate}>
        <View style={styles.list}>{children}</View>
      </CreateActionHost>
      {useIsReadOnly() && <UpgradeNotice />}
    </MemberScreen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
