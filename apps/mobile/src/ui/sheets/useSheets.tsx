import { use, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { Icon, type LucideIcon } from '../Icon';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { spacing } from '../tokens';
import type { SheetOptions } from './Sheet';
import { ShowSheetContext } from './SheetHost';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  description?: string;
  /** Put a destructive item last, and confirm it. */
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

interface Confirmation {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Sheets {
  /** The content renders outside the calling screen, so it reads live state through its own hooks. */
  showSheet: (options: SheetOptions) => void;
  showMenu: (menu: { title?: string; items: MenuItem[] }) => void;
  /** Resolves to false when the user cancels or dismisses the sheet. */
  confirm: (confirmation: Confirmation) => Promise<boolean>;
}

export function MenuItems({ items, close }: { items: MenuItem[]; close: () => void }) {
  return items.map(({ label, icon, description, isDestructive, disabled, onPress }) => (
    <ListRow
      key={label}
      title={label}
      subtitle={description}
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={<Icon icon={icon} size={22} color={isDestructive ? 'danger' : 'textMuted'} />}
      disabled={disabled}
      onPress={() => {
        close();
        onPress();
      }}
    />
  ));
}

function ConfirmationContent({
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: Confirmation & { onAnswer: (isConfirmed: boolean) => void }) {
  return (
    <View style={styles.confirmation}>
      <Text color="textMuted" style={styles.text}>
        {text}
      </Text>
      <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => onAnswer(true)} />
      <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
    </View>
  );
}

export function useSheets(): Sheets {
  const showSheet = use(ShowSheetContext);
  return useMemo(
    () => ({
      showSheet,
      showMenu: ({ title, items }) =>
        showSheet({ title, renderContent: (close) => <MenuItems items={items} close={close} /> }),
      confirm: (confirmation) =>
        new Promise((resolve) =>
          showSheet({
            title: confirmation.title,
            onClosed: () => resolve(false),
            renderContent: (close) => (
              <ConfirmationContent
                {...confirmation}
                onAnswer={(isConfirmed) => {
                  resolve(isConfirmed);
                  close();
                }}
              />
            ),
          }),
        ),
    }),
    [showSheet],
  );
}

const styles = StyleSheet.create({
  confirmation: { gap: 10, paddingHorizontal: spacing.lg },
  text: { marginBottom: spacing.sm },
});
