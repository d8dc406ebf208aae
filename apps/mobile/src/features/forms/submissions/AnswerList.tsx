import { View } from 'react-native';

import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useAppNavigation } from '../../common/feature';
import type { AnyAttachment } from '../../media/attachment';
import { Thumbnail } from '../../media/Thumbnail';
import { LineTable } from '../LineTable';
import { getAnswer, type Answer } from '../rules/answers';
import { findPhotos, type FilledForm } from '../rules/entries';
import { formatMoney } from '../rules/money';
import { formatAnswer } from './answerTexts';

function PhotoGrid({ photos }: { photos: AnyAttachment[] }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View style={styles.photos}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          label={`Photo ${index + 1} of ${photos.length}`}
          onPress={() => navigation.navigate('Viewer', { attachments: photos, initialId: photo.id })}
          style={styles.photoCell}
        >
          <Thumbnail attachment={photo} style={styles.photo} />
        </Touchable>
      ))}
    </View>
  );
}

function AnswerValue({ answer, form }: { answer: Answer | undefined; form: FilledForm }) {
  const styles = useStyles();
  if (!answer) return <Text color="textMuted">Not filled in</Text>;
  if (answer.type === 'photo') return <PhotoGrid photos={findPhotos(form, answer.value)} />;
  if (answer.type !== 'line_items') return <Text selectable>{formatAnswer(answer, form.currency)}</Text>;
  return (
    <View style={styles.table}>
      <LineTable totalText={formatAnswer(answer, form.currency)}>
        {answer.value.map(({ description, amount }, index) => (
          <View key={index} accessible style={styles.line}>
            <Text style={styles.description}>{description}</Text>
            <Text>{formatMoney(amount, form.currency)}</Text>
          </View>
        ))}
      </LineTable>
    </View>
  );
}

/** The answers under the labels of the form's own version, as children of a FormBody. */
export function AnswerList({ form }: { form: FilledForm }) {
  const styles = useStyles();
  return form.fields.map((field) => (
    <View key={field.key} style={styles.answer}>
      <Text variant="secondary" weight="medium" color="textMuted">
        {field.label}
      </Text>
      <AnswerValue answer={getAnswer(field, form.values)} form={form} />
    </View>
  ));
}

const useStyles = createStyles((colors) => ({
  answer: { gap: 2 },
  table: { marginTop: spacing.xs },
  line: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  description: { flex: 1 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  photoCell: { width: '50%', padding: spacing.xs },
  photo: { aspectRatio: 4 / 3, borderRadius: radii.control },
}));
