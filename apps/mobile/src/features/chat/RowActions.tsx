import Copy from 'lucide-react-native/icons/copy';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { createContext, use, useImperativeHandle, useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/api.gen';
import { useAppDispatch } from '../../sync/hooks';
import { enqueue } from '../../sync/outboxOperation';
import { MenuItems, useSheets, type MenuItem } from '../../ui/sheets/useSheets';
import { spacing } from '../../ui/tokens';
import { useCurrentMember } from '../common/account';
import { useAppNavigation, useFeatures } from '../common/feature';
import { useOutboxItemMenu } from '../common/OutboxStatus';
import { useAction } from '../common/useAction';
import { useCopyText } from '../common/useCopyText';
import { useProfileSheet } from '../conversations/ProfileSheet';
import { useIsReadOnly } from '../org/trial';
import type { ComposerHandle } from './Composer';
import { deleteMessageOperation } from './outboxOperations';
import { convertToQuote, Quote } from './Quote';
import type { Row } from './rows';

interface RowActions {
  showMessage(sequence: number): void;
  showRowMenu(row: Row): void;
  showProfile(memberId: string): void;
}

const RowActionsContext = createContext<RowActions | undefined>(undefined);

export function useRowActions(): RowActions {
  const actions = use(RowActionsContext);
  if (!actions) throw new Error('useRowActions needs a RowActionsProvider');
  return actions;
}

interface RowActionsProviderProps {
  /** Is empty while the topic cannot be written to. */
  composerRef: RefObject<ComposerHandle | null>;
  onShowMessage: (sequence: number) => void;
  children: ReactNode;
}

/** Gives the rows their actions through a value that never changes, so that it re-renders none of them. */
export function RowActionsProvider({ composerRef, onShowMessage, children }: RowActionsProviderProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const features = useFeatures();
  const copyText = useCopyText();
  const showItemMenu = useOutboxItemMenu();
  const showProfile = useProfileSheet();
  const { showSheet, confirm } = useSheets();
  const memberId = useCurrentMember().id;
  const isReadOnly = useIsReadOnly();

  const deleteMessage = useAction(
    async ({ id: messageId, topicId }: Message) => {
      const text = "It will be removed for everyone. This can't be undone.";
      if (!(await confirm({ title: 'Delete this message?', text, confirmLabel: 'Delete', isDestructive: true })))
        return;
      await dispatch(enqueue(deleteMessageOperation, { payload: { topicId, messageId } }));
    },
    { hasErrorToast: true },
  );

  function getMenuItems(message: Message): MenuItem[] {
    const { id, body } = message;
    const composer = composerRef.current;
    const isOwn = message.senderId === memberId;
    const items: MenuItem[] = [
      { label: 'Reply', icon: Reply, disabled: !composer, onPress: () => composer?.startReply(id) },
    ];
    if (body)
      items.push({
        label: 'Copy text',
        icon: Copy,
        onPress: () => copyText(body),
      });
    items.push(
      ...features.flatMap((feature) => feature.getMessageActions?.({ message, navigation, isReadOnly, isOwn }) ?? []),
    );
    if (isOwn) {
      items.push({
        label: 'Delete',
        icon: Trash,
        isDestructive: true,
        disabled: isReadOnly,
        onPress: () => deleteMessage.run(message),
      });
    }
    return items;
  }

  function showMessageMenu(message: Message) {
    const items = getMenuItems(message);
    showSheet({
      renderContent: (close) => (
        <>
          <View style={styles.quote}>
            <Quote quote={convertToQuote(message)} />
          </View>
          {features.map(
            ({ MessageSheetHeader }, index) =>
              MessageSheetHeader && <MessageSheetHeader key={index} message={message} close={close} />,
          )}
          <MenuItems items={items} close={close} />
        </>
      ),
    });
  }

  const currentActions = useRef<RowActions>(null);
  useImperativeHandle(currentActions, () => ({
    showMessage: onShowMessage,
    showProfile,
    showRowMenu(row) {
      if (row.state === 'unsent') showItemMenu(row.item);
      if (row.state === 'sent') showMessageMenu(row.message);
    },
  }));
  const [actions] = useState<RowActions>(() => ({
    showMessage: (sequence) => currentActions.current?.showMessage(sequence),
    showRowMenu: (row) => currentActions.current?.showRowMenu(row),
    showProfile: (profileId) => currentActions.current?.showProfile(profileId),
  }));
  return <RowActionsContext value={actions}>{children}</RowActionsContext>;
}

const styles = StyleSheet.create({ quote: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });
