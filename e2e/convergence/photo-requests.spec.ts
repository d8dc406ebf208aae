import { expectScreenToConverge } from '../support/convergence';
import { addStaffedLocation, answerPhotoRequest, reviewResponse, sendPhotoRequest } from '../support/photoRequests';
import { expect, test } from '../support/test';

test('the photo board converges', async ({ org, openPhone }) => {
  const neighbor = await addStaffedLocation(org);
  const { photoRequestId } = await sendPhotoRequest(org.manager);

  await expectScreenToConverge(openPhone, {
    user: org.manager,
    async openScreen(phone) {
      await phone.navigate('PhotoRequest', { photoRequestId });
      await expect(phone.getText('Riverside')).toBeVisible();
    },
    async write() {
      await reviewResponse(org.admin, await answerPhotoRequest(org.member, photoRequestId));
      await reviewResponse(org.admin, await answerPhotoRequest(neighbor, photoRequestId), 'Lights on, please');
      await org.admin.post(`/photo-requests/${photoRequestId}/remind`);
    },
    expectedText: /^Reminder sent/,
  });
});

test("a location's open photo requests converge", async ({ org, openPhone }) => {
  const reopened = await sendPhotoRequest(org.manager, { title: 'Sale rail' });
  const answered = await sendPhotoRequest(org.manager, { title: 'Till area' });
  const withdrawn = await sendPhotoRequest(org.manager, { title: 'Stock room' });
  const response = await answerPhotoRequest(org.member, reopened.photoRequestId);

  await expectScreenToConverge(openPhone, {
    user: org.member,
    async openScreen(phone) {
      await phone.openTab('Broadcasts');
      await expect(phone.getText('Photo needed').first()).toBeVisible();
    },
    async write() {
      await reviewResponse(org.manager, response, 'Lights on, please');
      await answerPhotoRequest(org.member, answered.photoRequestId);
      await org.manager.delete(`/broadcasts/${withdrawn.id}`);
    },
    expectedText: 'Withdrawn',
  });
});
