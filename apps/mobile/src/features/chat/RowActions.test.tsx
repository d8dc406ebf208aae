import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { FakeChatServer, openChat } from '../../../test/chat';
import { pressControl } from '../../../test/press';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

test("copies a message's text to the clipboard", async () => {
  const server = new FakeChatServer();
  server.addMessage({ body: 'Van at nine' });
  await openChat(server);
  await pressControl(/^Options: Maya Okafor/);

  await pressControl('Copy text');

  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith('Van at nine');
});
