import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { memo } from 'react';
import { View } from 'react-native';

import type { PhotoRequestResponse } from '../../../api/api.gen';
import { Icon } from '../../../ui/Icon';
import { Pill } from '../../../ui/Pill';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { useAppNavigation } from '../../common/feature';
import { Thumbnail } from '../../media/Thumbnail';
import { useLocation, useMemberName } from '../../org/directory';
import { EntryTimes } from '../EntryTimes';
import { STATUS_APPEARANCES } from '../labels';
import { isOpen, isPastDue, listLatestAnswers } from '../status';

interface LocationTileProps {
  response: PhotoRequestResponse;
  dueAt: string;
  now: number;
}

export const LocationTile = memo(function LocationTile({ response, dueAt, now }: LocationTileProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const locationName = useLocation(response.locationId)?.name ?? 'Location';
  const answer = listLatestAnswers(response).at(-1);
  const authorName = useMemberName(answer?.memberId);
  const photo = answer?.attachments[0];
  const appearance = STATUS_APPEARANCES[response.status];
  const isOverdue = isOpen(response) && isPastDue({ dueAt }, now);

  return (
    <Touchable
      role="button"
      label={`${locationName}, ${appearance.label}${isOverdue ? ', overdue' : ''}`}
      onPress={() =>
        navigation.navigate('PhotoReview', { photoRequestId: response.photoRequestId, responseId: response.id })
      }
    >
      <View style={[styles.picture, !photo && styles.emptyPicture, !photo && hasLargeText && styles.shortPicture]}>
        {photo ? (
          <Thumbnail attachment={photo} style={styles.thumbnail} />
        ) : (
          !isOverdue && <Icon icon={answer ? CameraOff : CameraIcon} size={24} color="inputBorder" />
        )}
        <View style={styles.status}>
          <Pill {...appearance} />
        </View>
        {isOverdue && (
          <View style={styles.overdue}>
            <Pill tone="danger" label="Overdue" />
          </View>
        )}
      </View>
      <Text weight="semibold" numberOfLines={2}>
        {locationName}
      </Text>
      <Text variant="secondary" color="textMuted" numberOfLines={1}>
        {answer ? authorName : 'No photo yet'}
      </Text>
      {answer && <EntryTimes entry={answer} now={now} />}
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  picture: { aspectRatio: 1.5, marginBottom: 6 },
  emptyPicture: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
  shortPicture: { aspectRatio: 2.6 },
  thumbnail: { flex: 1, borderRadius: radii.control },
  status: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm, flexDirection: 'row' },
  overdue: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
