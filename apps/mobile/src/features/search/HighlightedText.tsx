import type { ComponentProps } from 'react';

import type { TextSegment } from '../../api/api.gen';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';

/** Marks each match by weight as well as by color. */
export function HighlightedText({ segments, ...props }: { segments: TextSegment[] } & ComponentProps<typeof Text>) {
  const styles = useStyles();
  return (
    <Text {...props}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} variant={props.variant} weight="bold" color="warning" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({ match: { backgroundColor: colors.warningSurface } }));
