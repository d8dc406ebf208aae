import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhotoEntryKind, PhotoResponseEntry } from '../../api/api.gen';
import { Avatar } from '../../ui/Avatar';
import { pluralize } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import type { AnyAttachment } from '../media/attachment';
import { AttachmentView } from '../media/AttachmentView';
import { useMemberName } from '../org/directory';

const PHOTO_SIZE = { width: 112, aspectRatio: 4 / 3 };

const ACTION_TEXTS: Record<Exclude<PhotoEntryKind, 'photos'>, string> = {
  decline: "can't do this",
  retake: 'asked for a retake',
  approval: 'approved',
};

interface EntryRowProps {
  entry: Pick<PhotoResponseEntry, 'kind' | 'memberId' | 'note'> & { attachments: AnyAttachment[] };
  /** Its times, or its outbox status. */
  children: ReactNode;
}

/** One answer or review. */
export function EntryRow({ entry: { kind, memberId, note, attachments }, children }: EntryRowProps) {
  const memberName = useMemberName(memberId);
  return (
    <View style={styles.row}>
      <Avatar name={memberName} />
      <View style={styles.content}>
        <Text variant="secondary" color="textMuted">
          <Text weight="semibold">{memberName}</Text>{' '}
          {kind === 'photos' ? `added ${pluralize(attachments.length, 'photo')}` : ACTION_TEXTS[kind]}
        </Text>
        {children}
        {note !== '' && <Text selectable>{note}</Text>}
        {attachments.length > 0 && (
          <View style={styles.photos}>
            {attachments.map((photo) => (
              <AttachmentView key={photo.id} attachment={photo} siblings={attachments} pictureSize={PHOTO_SIZE} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  content: { flex: 1, gap: 2 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
});
