import { Text as NativeText } from 'react-native';

import type { TextSegment } from '../../api/api.gen';
import { createStyles } from '../../ui/theme';
import { fonts } from '../../ui/tokens';

/** The content of a Text, with each match marked by weight as well as by color. */
export function HighlightedText({ segments }: { segments: TextSegment[] }) {
  const styles = useStyles();
  return segments.map(({ text, isMatch }, index) => (
    <NativeText key={index} style={isMatch && styles.match}>
      {text}
    </NativeText>
  ));
}

const useStyles = createStyles((colors) => ({
  match: { fontFamily: fonts.bold, color: colors.warning, backgroundColor: colors.warningSurface },
}));
