import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../sync/hooks';
import { Pill } from '../../ui/Pill';
import { selectOpenRequests } from './openRequests';

/** Marks a directive in the feed that asks for photos. */
export function RequestPill({ photoRequestId }: { photoRequestId: string }) {
  const isOpen = useAppSelector((state) => selectOpenRequests(state).some(({ id }) => id === photoRequestId));
  return (
    <View style={styles.row}>
      <Pill icon={Camera} tone={isOpen ? 'warning' : 'neutral'} label={isOpen ? 'Photo needed' : 'Photo request'} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
