import {
  addStaffedLocation,
  answerPhotoRequest,
  REQUEST_TITLE,
  sendPhotoRequest,
  takeAnswerPhoto,
} from './support/photoRequests';
import { expect, test } from './support/test';

test('a photo request runs through an offline answer, a retake and approval', async ({ org, openPhone }) => {
  test.slow();
  const neighbor = await addStaffedLocation(org);
  const [sender, store] = await Promise.all([openPhone(org.manager), openPhone(org.member)]);

  await test.step('the manager asks two locations', async () => {
    await sender.navigate('ComposeBroadcast');
    await sender.getField('Title').fill(REQUEST_TITLE);
    await sender.page.getByRole('switch', { name: 'Directive' }).click();
    await sender.page.getByRole('switch', { name: 'Ask each location for a photo' }).click();
    await expect(sender.getText('Asks 2 locations · 2 people')).toBeVisible();
    await sender.getButton('Send directive').click();
    await sender.getButton('Send now').click();
    await sender.getButton(REQUEST_TITLE).click();
    await sender.getButton(/0 of 2 locations sent a photo/).click();
  });

  await test.step('Downtown answers offline, and restarts', async () => {
    await store.waitForCache('"status":"unread"');
    await store.setOnline(false);
    await store.getButton('Directives, 1 waiting').click();
    await store.getButton(/^Photo needed/).click();
    await takeAnswerPhoto(store);
    await store.getButton('Send 1 photo').click();
    await expect(store.getText('Answer saved').last()).toBeVisible();
    await store.restart();
    await store.setOnline(true);
    await expect(sender.getButton('Downtown, To review')).toBeVisible();
    await expect(sender.getButton('Riverside, Not opened')).toBeVisible();
  });

  await test.step('the manager asks for a retake', async () => {
    await sender.getButton('Review 1').click();
    await sender.getButton(/^Retake$/).click();
    await sender.getField('What should they change?').fill('Switch the lights on');
    await sender.getButton(/^Send$/).click();
    await expect(sender.getButton('Downtown, Retake asked')).toBeVisible();
  });

  await test.step('both locations answer', async () => {
    await store.getButton('Directives, 1 waiting').click();
    await store.getButton(/^Retake needed.*Switch the lights on/).click();
    await takeAnswerPhoto(store);
    await store.getButton('Send 1 photo').click();
    await answerPhotoRequest(neighbor, (await neighbor.get('/photo-requests')).items[0].id);
  });

  await test.step('the manager approves both', async () => {
    await sender.getButton('Review 2').click();
    await expect(sender.getText('Attempt 1')).toBeVisible();
    await sender.getButton(/^Approve$/).click();
    await expect(sender.page.getByRole('heading', { name: 'Riverside' })).toBeVisible();
    await sender.getButton(/^Approve$/).click();
    await expect(sender.page.getByRole('group', { name: '2 approved' })).toBeVisible();
    await expect(store.getText('Approved', { exact: true }).last()).toBeVisible();
    await expect(store.getText('Priya Raman')).toHaveCount(0);
  });
});

test('an answer arrives in the gallery and links back to its request', async ({ org, openPhone }) => {
  const { photoRequestId } = await sendPhotoRequest(org.manager);
  const phone = await openPhone(org.manager);
  await phone.openTab('Gallery');

  await answerPhotoRequest(org.member, photoRequestId);
  await phone.getButton(/^Photo.*Downtown/).click();
  await phone.getButton('Open photo request').click();

  await expect(phone.getButton('Downtown, To review')).toBeVisible();
});
