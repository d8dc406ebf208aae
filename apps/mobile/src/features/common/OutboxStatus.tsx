import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { getErrorText, type ErrorTexts } from '../../api/errors';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { findOperation } from '../../sync/outbox';
import { discardOutboxItem, retryOutboxItem } from '../../sync/outboxOperation';
import type { OutboxItem } from '../../sync/outboxSlice';
import { Icon } from '../../ui/Icon';
import { ProgressBar } from '../../ui/ProgressBar';
import { useSheets, type MenuItem } from '../../ui/sheets/useSheets';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsReadOnly } from '../org/trial';
import { useFeatures, type Feature } from './feature';
import { useCopyText } from './useCopyText';

/** Returns why an item failed, in users' words, or undefined while it is queued. */
function getFailureReason(features: Feature[], { failureCode }: OutboxItem): string | undefined {
  const errorTexts = features.reduce<ErrorTexts>((texts, feature) => ({ ...texts, ...feature.errorTexts }), {});
  return failureCode && getErrorText({ status: 400, code: failureCode }, errorTexts);
}

function useDiscardConfirmation(): (item: OutboxItem) => Promise<void> {
  const dispatch = useAppDispatch();
  const { confirm } = useSheets();
  return async ({ clientId, wasAttempted, failureCode }) => {
    const isConfirmed = await confirm({
      title: 'Discard this?',
      text:
        wasAttempted && !failureCode
          ? "It may already have arrived. If it hasn't, it won't be sent."
          : "It will be removed from this phone and won't be sent.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(discardOutboxItem(clientId));
  };
}

/** Returns a function that opens the retry, copy and discard menu of an item. */
export function useOutboxItemMenu(): (item: OutboxItem) => void {
  const dispatch = useAppDispatch();
  const features = useFeatures();
  const copyText = useCopyText();
  const isReadOnly = useIsReadOnly();
  const { showMenu } = useSheets();
  const confirmDiscard = useDiscardConfirmation();

  return (item) => {
    const failureReason = getFailureReason(features, item);
    const { text } = findOperation(features, item).describe(item);
    const items: MenuItem[] = [];
    if (failureReason)
      items.push({
        label: 'Try again',
        icon: RotateCw,
        disabled: isReadOnly,
        onPress: () => dispatch(retryOutboxItem(item.clientId)),
      });
    if (text)
      items.push({
        label: 'Copy text',
        icon: Copy,
        onPress: () => copyText(text),
      });
    items.push({ label: 'Discard', icon: Trash, isDestructive: true, onPress: () => confirmDiscard(item) });
    showMenu({ title: failureReason ?? 'Waiting to send', items });
  };
}

function UploadProgress({ item, fraction }: { item: OutboxItem; fraction: number }) {
  const confirmDiscard = useDiscardConfirmation();
  return (
    <>
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} label="Upload" />
      </View>
      <Touchable label="Cancel upload" hitSlop={14} onPress={() => void confirmDiscard(item)}>
        <Text variant="caption" weight="semibold" color="primary">
          Cancel
        </Text>
      </Touchable>
    </>
  );
}

/** The line under a queued or failed write: "Sending…" with its upload progress, or why it failed. */
export function OutboxStatus({ item }: { item: OutboxItem }) {
  const dispatch = useAppDispatch();
  const fraction = useAppSelector((state) => state.outbox.uploadProgress[item.clientId]);
  const failureReason = getFailureReason(useFeatures(), item);
  const showItemMenu = useOutboxItemMenu();

  const isUploadFailure = item.failureCode === 'upload_failed';
  const sendingText = fraction ? `Sending… ${Math.round(fraction * 100)}%` : 'Sending…';
  const failureText = isUploadFailure ? 'Failed – tap to retry' : failureReason && `Not sent. ${failureReason}`;
  const color = failureText ? 'danger' : 'textMuted';
  return (
    <View style={styles.line}>
      <Touchable
        hitSlop={spacing.md}
        accessibilityHint={isUploadFailure ? undefined : 'Shows the options for this item'}
        onPress={() => (isUploadFailure ? void dispatch(retryOutboxItem(item.clientId)) : showItemMenu(item))}
        onLongPress={() => showItemMenu(item)}
        style={styles.status}
      >
        <Icon icon={failureText ? CircleAlert : Clock} size={14} color={color} />
        <Text variant="caption" weight={failureText ? 'medium' : 'regular'} color={color} style={styles.text}>
          {failureText ?? sendingText}
        </Text>
      </Touchable>
      {fraction !== undefined && !failureText && <UploadProgress item={item} fraction={fraction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  status: { flexShrink: 1, flexDirection: 'row', gap: spacing.xs, alignItems: 'center', paddingVertical: 2 },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  progress: { flexGrow: 1, flexBasis: 32, maxWidth: 100 },
});
