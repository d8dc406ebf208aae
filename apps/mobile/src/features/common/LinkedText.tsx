import { StyleSheet } from 'react-native';

import { Text } from '../../ui/Text';
import { splitLinks } from './splitLinks';
import { useOpenLink } from './useOpenLink';

/** Shows text as it was typed, with its web links pressable. */
export function LinkedText({ text }: { text: string }) {
  const openLink = useOpenLink();
  return (
    <Text>
      {splitLinks(text).map((part, index) =>
        part.isLink ? (
          <Text key={index} role="link" color="info" style={styles.link} onPress={() => openLink(part.text)}>
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
