import { getSendButton, pressAndHold, typeAndSend } from '../support/chat';
import { LONG_NAME, LONG_TITLE } from '../support/longNames';
import { expect, test } from '../support/test';

// Opening a topic moves a read marker, so these sign in as members whose counts no other picture shows.
async function openTopic(phone, workspaceName: string, topicTitle: string) {
  await phone.getButton(new RegExp(`^${workspaceName}`)).click();
  await phone.getButton(new RegExp(`^${topicTitle}`)).click();
}

test('chat', async ({ openPhone }) => {
  const phone = await openPhone('felix@northshop.example');
  await openTopic(phone, 'Stores', 'Window displays');
  await expect(phone.getText('New', { exact: true })).toBeVisible();
  await phone.captureScreen('chat');

  await phone.getButton(/^Maya Okafor Winter windows/).click();
  await phone.captureScreen('chat-jump');

  await pressAndHold(phone, phone.getText('Ours is in. Lights get fixed at noon.'));
  await phone.captureScreen('chat-message-menu');

  await phone.getButton('Reply').click();
  await phone.getButton('Attach').click();
  await phone.captureScreen('chat-attach');

  await phone.pickFiles('Photo library');
  await phone.getField('Message').fill('Ours is done too. We used the low plinth, because the tall one is cracked.');
  await phone.captureScreen('chat-composer');

  await phone.setOnline(false);
  await getSendButton(phone).click();
  await expect(phone.getText('Sending…')).toBeInViewport();
  await phone.captureScreen('chat-offline');

  await phone.getField('Message').fill('A long report. '.repeat(270));
  await phone.captureScreen('chat-too-long');
});

test('voice, video and files', async ({ openPhone }) => {
  const phone = await openPhone('jonas@northshop.example');
  await openTopic(phone, 'Visual merchandising', 'Winter planogram');
  await expect(phone.getButton(/^Video/)).toBeVisible();
  await phone.captureScreen('chat-media');
});

test('expired trial', async ({ openPhone }) => {
  const phone = await openPhone('clara@fernleaf.example');
  await openTopic(phone, 'Shop floor', 'Daily handover');
  await expect(phone.getText(/The new planters/)).toBeVisible();
  await phone.captureScreen('chat-expired');
});

test('failures and the outbox', async ({ org, openPhone }) => {
  const topic = await org.manager.post(`/workspaces/${org.workspace.id}/topics`, { title: LONG_TITLE });
  const phone = await openPhone(org.member);
  await openTopic(phone, 'Stores', LONG_TITLE);
  await expect(phone.getText('No messages yet')).toBeVisible();
  await phone.captureScreen('chat-empty');

  await phone.setOnline(false);
  await typeAndSend(phone, 'The spring window is ready.');
  await org.manager.sendText(topic.id, 'The brief is at https://brand.northshop.example/spring.');
  await org.manager.patch(`/topics/${topic.id}`, { archived: true });
  await phone.setOnline(true);
  await expect(phone.getText(/Not sent/)).toBeVisible();
  await phone.captureScreen('chat-archived-failed');

  await phone.page.route('**/attachments/*/content', () => undefined);
  await phone.getButton('Back').click();
  await phone.getButton(/^Window displays/).click();
  await phone.getButton('Attach').click();
  await phone.pickFiles('Photo library');
  await getSendButton(phone).click();
  await expect(phone.getButton('Cancel upload')).toBeVisible();
  await phone.captureScreen('chat-uploading');

  await phone.getButton(/didn't go through/).click();
  await phone.captureScreen('outbox');

  await phone.getButton('Back').click();
  await org.manager.delete(`/workspaces/${org.workspace.id}/members/${org.member.memberId}`);
  await expect(phone.getText('No longer available')).toBeVisible();
  await phone.captureScreen('chat-no-access');
});

test('long names', async ({ org, openPhone }) => {
  await org.manager.patch('/me/membership', { displayName: LONG_NAME });
  await org.admin.patch(`/locations/${org.location.id}`, { name: LONG_TITLE });
  const question = await org.manager.sendText(org.topic.id, 'Is the window ready?', { locationId: org.location.id });
  await org.admin.sendText(org.topic.id, 'Almost.', { replyTo: question.id });
  const phone = await openPhone(org.member);
  await phone.navigate('Chat', { topicId: org.topic.id });
  await phone.getButton('Attach').click();
  await phone.pickFiles('Photo library');
  await expect(phone.getButton('Remove location')).toBeVisible();
  await phone.captureScreen('chat-long-names');

  await phone.getButton(LONG_TITLE).click();
  await phone.captureScreen('chat-location-picker');

  await phone.page.getByRole('radio', { name: 'No location' }).click();
  await phone.getButton(`Profile: ${LONG_NAME}`).click();
  await phone.captureScreen('profile-long-name');
});

test('empty and offline outbox', async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);
  await phone.navigate('Outbox');
  await phone.captureScreen('outbox-empty');

  await phone.navigate('Chat', { topicId: org.topic.id });
  await phone.setOnline(false);
  await typeAndSend(phone, 'The spring window is ready.');
  await phone.navigate('Outbox');
  await expect(phone.getText('Waiting to send')).toBeVisible();
  await phone.captureScreen('outbox-offline');

  await phone.getButton('Options: Message').click();
  await phone.captureScreen('outbox-menu');
});
