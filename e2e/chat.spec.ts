import { expect, test } from './support/test';

test('a photo queued offline survives a restart and reaches a colleague once', async ({ org, openPhone }) => {
  const [sender, colleague] = await Promise.all([openPhone(org.member), openPhone(org.manager)]);
  await colleague.navigate('Chat', { topicId: org.topic.id });
  await sender.getButton(/Stores/).click();
  await sender.getButton(/Window displays/).click();
  await sender.waitForCache('Window displays');
  await sender.setOnline(false);

  await sender.getButton('Attach').click();
  await sender.pickFiles('Photo library');
  await sender.getButton('Send').click();
  await expect(sender.getText('Sending…')).toBeVisible();
  await sender.restart();
  await sender.getButton(/Stores/).click();
  await sender.getButton(/Window displays/).click();
  await expect(sender.getText('Sending…')).toBeVisible();
  await sender.setOnline(true);

  await expect(sender.getText('Sending…')).toBeHidden();
  await expect(colleague.getButton('Photo')).toHaveCount(1);
});
