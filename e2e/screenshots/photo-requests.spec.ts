import { LONG_NAME } from '../support/longNames';
import {
  addStaffedLocation,
  answerPhotoRequest,
  REQUEST_TITLE,
  reviewResponse,
  sendPhotoRequest,
  takeAnswerPhoto,
} from '../support/photoRequests';
import { expect, test } from '../support/test';

async function openRequestList(phone) {
  await phone.openTab('Broadcasts');
  await phone.getButton('Photo requests').click();
}

test.beforeEach(() => test.slow());

test('photo request of a reviewer', async ({ openPhone }) => {
  const phone = await openPhone('maya@northshop.example');
  await openRequestList(phone);
  await expect(phone.getText('1 to review')).toBeVisible();
  await phone.captureScreen('photo-requests');

  await phone.getButton(REQUEST_TITLE).click();
  await expect(phone.getButton('Review 1')).toBeVisible();
  await phone.captureScreen('photo-board');

  await phone.getButton('Riverside, To review').scrollIntoViewIfNeeded();
  await phone.captureScreen('photo-board-answers');

  await phone.getButton('Review 1').click();
  await phone.captureScreen('photo-review');

  await phone.getButton(/^Retake$/).click();
  await phone.getButton(/^Send$/).click();
  await phone.captureScreen('photo-review-retake');

  await phone.getButton('Previous location').click();
  await phone.captureScreen('photo-review-declined');
});

test('photo request with a retake', async ({ openPhone }) => {
  const phone = await openPhone('sam@northshop.example');
  await phone.openTab('Broadcasts');
  await phone.getButton(REQUEST_TITLE).scrollIntoViewIfNeeded();
  await phone.captureScreen('photo-request-in-feed');

  await phone.getButton(REQUEST_TITLE).click();
  await expect(phone.getButton(/^Retake needed/)).toBeVisible();
  await phone.captureScreen('photo-request-in-directive');

  await phone.getButton(/^Retake needed/).click();
  await phone.captureScreen('photo-answer-retake');
});

test('photo request composer', async ({ org, openPhone }) => {
  await addStaffedLocation(org);
  await org.admin.post('/locations', { name: 'Spring trade fair', channel: 'event' });
  const phone = await openPhone(org.manager);
  await openRequestList(phone);
  await expect(phone.getText('No photo requests yet')).toBeVisible();
  await phone.captureScreen('photo-requests-empty');

  await phone.getButton('New photo request').click();
  await phone.getField('Title').fill(REQUEST_TITLE);
  await phone.getButton(/^Attach/).scrollIntoViewIfNeeded();
  await phone.captureScreen('photo-request-composer');

  await phone.page.getByRole('tab', { name: 'By channel' }).click();
  await phone.getButton('Event').click();
  await phone.captureScreen('photo-request-composer-invalid');

  await phone.page.getByRole('tab', { name: 'Choose' }).click();
  await phone.captureScreen('photo-request-location-picker');

  await phone.getButton(/^Done/).click();
  await phone.getButton(/^Chosen locations/).scrollIntoViewIfNeeded();
  await phone.captureScreen('photo-request-no-location-chosen');

  await phone.getButton('Send directive').click();
  await expect(phone.getText('Choose at least one location.')).toBeInViewport();
  await phone.captureScreen('photo-request-no-location-invalid');
});

test('an answer that was not sent', async ({ org, openPhone }) => {
  const { photoRequestId } = await sendPhotoRequest(org.manager);
  const phone = await openPhone(org.member);
  await phone.navigate('PhotoRequest', { photoRequestId });
  await takeAnswerPhoto(phone);
  await phone.setOnline(false);
  await phone.getButton('Send 1 photo').click();
  await org.setTrialEnd(new Date(0));
  await phone.setOnline(true);
  await expect(phone.getText(/Not sent/)).toBeVisible();
  await phone.captureScreen('photo-answer-failed');
});

test('answering without camera access', async ({ org, openPhone }) => {
  const { photoRequestId } = await sendPhotoRequest(org.manager);
  const phone = await openPhone(org.member);
  await phone.page.evaluate(() => localStorage.setItem('refusedPermissions', 'camera'));
  await phone.navigate('PhotoRequest', { photoRequestId });
  await phone.getButton('Open camera').click();
  await expect(phone.getButton('Open settings')).toBeVisible();
  await phone.captureScreen('photo-answer-camera-refused');
});

test('answering a photo request', async ({ org, openPhone }) => {
  const { photoRequestId } = await sendPhotoRequest(org.manager);
  const phone = await openPhone(org.member);
  await phone.navigate('PhotoRequest', { photoRequestId });
  await expect(phone.getText('Photo needed')).toBeVisible();
  await phone.captureScreen('photo-answer');

  await phone.getButton("Can't do this").click();
  await phone.captureScreen('photo-answer-decline');

  await phone.getButton('Cancel').click();
  await takeAnswerPhoto(phone);
  await phone.getField('Note').fill('The second mannequin arrives tomorrow.');
  await phone.captureScreen('photo-answer-draft');

  await phone.setOnline(false);
  await phone.getButton('Send 1 photo').click();
  await phone.captureScreen('photo-answer-queued');

  await phone.setOnline(true);
  await expect(phone.getText('Sent for review')).toBeVisible();
  await reviewResponse(org.manager, (await org.member.get(`/photo-requests/${photoRequestId}`)).response);
  await expect(phone.getText('Approved', { exact: true })).toBeVisible();
  await phone.captureScreen('photo-answer-approved');
});

test('photo board that is overdue, read-only and withdrawn', async ({ org, openPhone }) => {
  const member = await addStaffedLocation(org, LONG_NAME, LONG_NAME);
  const { id, photoRequestId } = await sendPhotoRequest(org.manager, { dueInMs: -3_600_000 });
  await answerPhotoRequest(member, photoRequestId);
  await org.manager.post(`/photo-requests/${photoRequestId}/remind`);
  const phone = await openPhone(org.manager);
  await phone.navigate('PhotoRequest', { photoRequestId });
  await expect(phone.getButton('Downtown, Not opened, overdue')).toBeVisible();
  await phone.captureScreen('photo-board-overdue');

  await phone.getButton(/^Approved$/).click();
  await phone.getButton('Show all').scrollIntoViewIfNeeded();
  await phone.captureScreen('photo-board-no-matches');

  await phone.getButton('Review 1').click();
  await phone.setOnline(false);
  await phone.getButton(/^Approve$/).click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await phone.captureScreen('photo-review-failed');
  await phone.setOnline(true);

  await org.setTrialEnd(new Date(Date.now() - 1000));
  await phone.restart();
  await phone.navigate('PhotoRequest', { photoRequestId });
  await expect(phone.getButton('Downtown, Not opened, overdue')).toBeVisible();
  await expect(phone.getButton('Review 1')).toBeHidden();
  await phone.captureScreen('photo-board-expired');

  await org.setTrialEnd(new Date(Date.now() + 86_400_000));
  await org.manager.delete(`/broadcasts/${id}`);
  await expect(phone.getText('No longer available')).toBeVisible();
  await phone.captureScreen('photo-request-withdrawn');
});
