import Archive from 'lucide-react-native/icons/archive';
import { View } from 'react-native';

import type { Topic } from '../../api/api.gen';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';
import { useTopicActions } from '../workspaces/useTopicActions';

/** Takes the position of the composer in an archived topic. */
export function ArchivedNotice({ topic }: { topic: Topic }) {
  const styles = useStyles();
  const { canChange, setArchived } = useTopicActions();
  return (
    <BottomBar style={styles.bar}>
      <View style={styles.row}>
        <Icon icon={Archive} color="textMuted" />
        <Text variant="secondary" color="textMuted" style={styles.text}>
          This topic is archived. You can read it, but not post.
        </Text>
      </View>
      {canChange(topic) && (
        <Button label="Restore topic" isBusy={setArchived.isBusy} onPress={() => setArchived.run(topic.id, false)} />
      )}
    </BottomBar>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { backgroundColor: colors.surfaceVariant },
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
