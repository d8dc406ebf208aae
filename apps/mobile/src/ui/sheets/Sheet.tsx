import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../Text';
import { createStyles } from '../theme';
import { radii, sizes, spacing } from '../tokens';
import { useHardwareBack } from '../useHardwareBack';

export interface SheetOptions {
  title?: string;
  /** A tall sheet has a fixed height and content that scrolls itself. Use it for lists and for text input. */
  isTall?: boolean;
  renderContent: (close: () => void) => ReactNode;
  /** Called when the sheet has closed, for any reason. */
  onClosed?: () => void;
}

const TALL_SNAP_POINTS = ['94%'];
/** Long content scrolls, and leaves this much of the backdrop to close the sheet with. */
const MIN_BACKDROP_HEIGHT = sizes.touchTarget;

function renderBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Close" />;
}

export function Sheet({ title, isTall = false, renderContent, onClosed }: SheetOptions) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The sheet has no height until its first layout. Without a maximum, a list in it mounts every row.
  const { height: maxHeight } = useWindowDimensions();
  // The keyboard covers the home indicator, whose inset the content of a tall sheet already has.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const tallStyle = [styles.tall, { maxHeight, paddingBottom: Math.max(keyboardHeight - insets.bottom, 0) }];
  const sheetRef = useRef<BottomSheet>(null);
  const close = useCallback(() => sheetRef.current?.forceClose(), []);

  useHardwareBack(close);

  const content = (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={close}
      style={isTall ? tallStyle : { paddingBottom: insets.bottom + spacing.md }}
    >
      {title !== undefined && (
        <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
      )}
      <SheetContent renderContent={renderContent} close={close} />
    </View>
  );
  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      topInset={insets.top}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      maxDynamicContentSize={maxHeight - insets.top - MIN_BACKDROP_HEIGHT}
      enableContentPanningGesture={!isTall}
      enablePanDownToClose
      onClose={onClosed}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      {isTall ? content : <BottomSheetScrollView>{content}</BottomSheetScrollView>}
    </BottomSheet>
  );
}

function SheetContent({ renderContent, close }: Pick<SheetOptions, 'renderContent'> & { close: () => void }) {
  return renderContent(close);
}

const useStyles = createStyles((colors) => ({
  background: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: `0 -1px 0 ${colors.border}` },
  handle: { width: 36, backgroundColor: colors.inputBorder },
  tall: { flex: 1 },
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
