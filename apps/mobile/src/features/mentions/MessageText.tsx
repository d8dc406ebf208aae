import type { Mention } from '../../api/api.gen';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { tones } from '../../ui/tokens';
import { useCurrentMember } from '../common/account';
import { LinkedText } from '../common/LinkedText';
import { splitMentions } from './mentionText';

interface MessageTextProps {
  body: string;
  mentions: Mention[] | undefined;
  onMentionPress: (memberId: string) => void;
}

function MentionLink({ text, memberId, onPress }: Mention & { onPress: () => void }) {
  const tone = useCurrentMember().id === memberId ? tones.warning : tones.primary;
  const backgroundColor = useColors()[tone.surface];
  return (
    <Text role="link" weight="semibold" color={tone.text} style={{ backgroundColor }} onPress={onPress}>
      {text}
    </Text>
  );
}

/** The body of a message with its links and mentions. A mention of the reader has its own color. */
export function MessageText({ body, mentions, onMentionPress }: MessageTextProps) {
  if (!mentions) return <LinkedText text={body} />;
  return (
    <Text>
      {splitMentions(body, mentions).map(({ text, memberId }, index) =>
        memberId ? (
          <MentionLink key={index} text={text} memberId={memberId} onPress={() => onMentionPress(memberId)} />
        ) : (
          <LinkedText key={index} text={text} />
        ),
      )}
    </Text>
  );
}
