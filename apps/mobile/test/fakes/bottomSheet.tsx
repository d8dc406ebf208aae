import { useImperativeHandle } from 'react';
import { ScrollView } from 'react-native';

/** Closes at once and reports it. The library's own mock never calls onClose. */
export default function FakeBottomSheet({ ref, onClose, children }) {
  useImperativeHandle(ref, () => ({ forceClose: onClose }));
  return children;
}

export const BottomSheetScrollView = ScrollView;
export const BottomSheetBackdrop = () => null;
