import { StyleSheet } from 'react-native';

import { useDevice } from '../../device/DeviceContext';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { splitLinks } from './splitLinks';

/** Shows text as it was typed, with its web links pressable. */
export function LinkedText({ text }: { text: string }) {
  const { links } = useDevice();
  const showToast = useToast();
  const openLink = (url: string) => void links.open(url).catch(() => showToast("That link couldn't be opened."));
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
