import { StyleSheet, View } from 'react-native';

import type { Attachment, PhotoRequestResponse } from '../../../api/api.gen';
import { Pill } from '../../../ui/Pill';
import { spacing } from '../../../ui/tokens';
import { AttachmentView } from '../../media/AttachmentView';
import { STATUS_APPEARANCES } from '../labels';
import { listLatestAnswers } from '../status';
import { StatusRow } from '../StatusRow';

const FULL_WIDTH = { width: '100%' } as const;

interface ComparisonProps {
  response: PhotoRequestResponse;
  references: Attachment[];
}

/** The photos of the latest attempt, each beside the reference with the same index, or else the last one. */
export function Comparison({ response, references }: ComparisonProps) {
  const answers = listLatestAnswers(response);
  const photos = answers.flatMap(({ attachments }) => attachments);
  if (photos.length === 0) {
    const unansweredText =
      response.status === 'unread'
        ? 'Nobody at this location has opened the request yet.'
        : 'This location has seen the request, and has sent no photo yet.';
    const detail = response.status === 'declined' ? (answers.at(-1)?.note ?? '') : unansweredText;
    return <StatusRow {...STATUS_APPEARANCES[response.status]} detail={detail} />;
  }

  const renderPicture = (picture: Attachment, siblings: Attachment[], label: string) => (
    <View style={styles.picture}>
      <AttachmentView
        attachment={picture}
        siblings={siblings}
        pictureSize={FULL_WIDTH}
        overlay={<Pill tone="overlay" label={label} />}
      />
    </View>
  );
  return (
    <View style={styles.pairs}>
      {photos.map((photo, index) => {
        const reference = references[index] ?? references.at(-1);
        const pair = reference && reference.id !== photo.id ? [reference, photo] : [photo];
        return (
          <View key={`${index}:${photo.id}`} style={styles.pair}>
            {reference && renderPicture(reference, pair, 'Reference')}
            {renderPicture(photo, pair, photos.length > 1 ? `Photo ${index + 1} of ${photos.length}` : 'Their photo')}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pairs: { gap: spacing.sm },
  pair: { flexDirection: 'row', gap: spacing.sm },
  picture: { flex: 1 },
});
