import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';

import { getErrorText, type ErrorTexts } from '../../api/errors';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { findOperation } from '../../sync/outbox';
import { discardOutboxItem, retryOutboxItem } from '../../sync/outboxOperation';
import type { OutboxItem } from '../../sync/outboxSlice';
import { Icon } from '../../ui/Icon';
import { useSheets, type MenuItem } from '../../ui/sheets/useSheets';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useFeatures } from './feature';

/** Returns why an item failed, in users' words, or undefined while it is queued. */
export function useFailureReason({ failureCode }: OutboxItem): string | undefined {
  const errorTexts = useFeatures().reduce<ErrorTexts>((texts, feature) => ({ ...texts, ...feature.errorTexts }), {});
  return failureCode && getErrorText({ status: 400, code: failureCode }, errorTexts);
}

/** Returns a function that opens the retry, copy and discard menu of an item. */
export function useOutboxItemMenu(item: OutboxItem): () => void {
  const dispatch = useAppDispatch();
  const features = useFeatures();
  const showToast = useToast();
  const { showMenu, confirm } = useSheets();
  const failureReason = useFailureReason(item);

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: 'Discard this?',
      text: "It will be removed from this phone and won't be sent.",
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(discardOutboxItem(item.clientId));
  }

  return () => {
    const { text } = findOperation(features, item).describe(item);
    const items: MenuItem[] = [];
    if (failureReason)
      items.push({ label: 'Try again', icon: RotateCw, onPress: () => dispatch(retryOutboxItem(item.clientId)) });
    if (text)
      items.push({
        label: 'Copy text',
        icon: Copy,
        onPress: () => setStringAsync(text).then(() => showToast('Copied')),
      });
    items.push({ label: 'Discard', icon: Trash, isDestructive: true, onPress: confirmDiscard });
    showMenu({ title: failureReason ?? 'Waiting to send', items });
  };
}

/** The line under a queued or failed write: "Sending…" with its upload progress, or why it failed. */
export function OutboxStatus({ item }: { item: OutboxItem }) {
  const dispatch = useAppDispatch();
  const fraction = useAppSelector((state) => state.outbox.uploadProgress[item.clientId]);
  const failureReason = useFailureReason(item);
  const showItemMenu = useOutboxItemMenu(item);

  const isUploadFailure = item.failureCode === 'upload_failed';
  const sendingText = fraction ? `Sending… ${Math.round(fraction * 100)}%` : 'Sending…';
  const failureText = isUploadFailure ? 'Failed – tap to retry' : failureReason && `Not sent. ${failureReason}`;
  const color = failureText ? 'danger' : 'textMuted';
  return (
    <Touchable
      hitSlop={spacing.md}
      accessibilityHint={isUploadFailure ? undefined : 'Shows the options for this item'}
      onPress={isUploadFailure ? () => void dispatch(retryOutboxItem(item.clientId)) : showItemMenu}
      onLongPress={showItemMenu}
      style={styles.status}
    >
      <Icon icon={failureText ? CircleAlert : Clock} size={14} color={color} />
      <Text variant="caption" weight={failureText ? 'medium' : 'regular'} color={color} style={styles.text}>
        {failureText ?? sendingText}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    alignItems: 'center',
    paddingVertical: 2,
  },
  text: { flexShrink: 1 },
});
