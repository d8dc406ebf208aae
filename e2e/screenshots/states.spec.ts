import { randomUUID } from 'node:crypto';

import type { Route } from '@playwright/test';

import { reportMessage, sendDirectMessage } from '../support/conversations';
import { submitLeave } from '../support/forms';
import { sendPhoto } from '../support/gallery';
import { LONG_NAME, LONG_TITLE } from '../support/longNames';
import type { Phone } from '../support/phone';
import { answerPhotoRequest, sendPhotoRequest } from '../support/photoRequests';
import { addComment, assignTask } from '../support/tasks';
import { expect, test } from '../support/test';

const CONTENT_PATH =
  /^\/(workspaces|org-workspaces|topics|broadcasts|tasks|form-|gallery|invites|photo-|conversations|reports|preferences)/;

type ScreenRow = [name: string, route: string, params?: object, segment?: string];

const LIST_SCREENS: ScreenRow[] = [
  ['workspaces', 'Home', { screen: 'Workspaces' }],
  ['broadcasts', 'Home', { screen: 'Broadcasts' }],
  ['photo-requests', 'Home', { screen: 'Broadcasts', params: { filter: 'photo_requests' } }],
  ['tasks', 'Home', { screen: 'Tasks' }],
  ['forms', 'Home', { screen: 'Forms' }],
  ['my-submissions', 'Home', { screen: 'Forms' }, 'My submissions'],
  ['approvals', 'Home', { screen: 'Forms' }, 'To approve'],
  ['gallery', 'Home', { screen: 'Gallery' }],
  ['by-location', 'Home', { screen: 'Gallery' }, 'By location'],
  ['all-workspaces', 'ManageWorkspaces'],
  ['invites', 'Invites'],
  ['conversations', 'Conversations'],
  ['reports', 'Reports'],
  ['notification-settings', 'NotificationSettings'],
  ['blocked-people', 'BlockedPeople'],
];

const EDITOR_SCREENS: ScreenRow[] = [
  ['broadcast-composer', 'ComposeBroadcast'],
  ['task-form', 'CreateTask'],
  ['form-builder', 'FormBuilder', { templateId: randomUUID() }],
];

function listDetailScreens(ids): ScreenRow[] {
  const { workspaceId, topicId, broadcastId, taskId, templateId, submissionId, photoRequestId, responseId } = ids;
  return [
    ['topics', 'Topics', { workspaceId }],
    ['workspace', 'WorkspaceDetails', { workspaceId }],
    ['chat', 'Chat', { topicId }],
    ['broadcast', 'BroadcastDetail', { broadcastId }],
    ['task', 'TaskDetail', { taskId }],
    ['form', 'FillForm', { templateId }],
    ['submission', 'SubmissionDetail', { submissionId }],
    ['photo-board', 'PhotoRequest', { photoRequestId }],
    ['photo-review', 'PhotoReview', { photoRequestId, responseId }],
  ];
}

/** Gives the admin one record of each kind, with 60-character names, and returns the screens that show them. */
async function createRecords(org) {
  const { admin, manager, member, workspace, topic, location } = org;
  await Promise.all([
    manager.patch('/me/membership', { displayName: LONG_NAME }),
    member.patch('/me/membership', { displayName: LONG_NAME }),
    admin.patch(`/locations/${location.id}`, { name: LONG_TITLE }),
    admin.patch(`/workspaces/${workspace.id}`, { name: LONG_TITLE }),
    admin.patch(`/topics/${topic.id}`, { title: LONG_TITLE }),
  ]);
  const directive = { clientId: randomUUID(), title: LONG_TITLE, audience: 'all', isDirective: true };
  const [broadcast, sentBroadcast, task, submission] = await Promise.all([
    manager.post('/broadcasts', directive),
    admin.post('/broadcasts', { ...directive, clientId: randomUUID() }),
    assignTask(manager, admin, LONG_TITLE, { dueAt: new Date().toISOString() }),
    submitLeave(member),
    submitLeave(admin),
    sendPhoto(org, member, 'Ours is in.'),
  ]);
  await addComment(manager, task, 'Start with the entrance.');
  const { photoRequestId } = await sendPhotoRequest(manager, { title: LONG_TITLE });
  const response = await answerPhotoRequest(member, photoRequestId);
  await reportMessage(member, await sendDirectMessage(manager, member, 'Swap shifts with me.'));
  await sendDirectMessage(manager, admin, 'Do you have spare hangers?');
  const detailScreens = listDetailScreens({
    workspaceId: workspace.id,
    topicId: topic.id,
    broadcastId: broadcast.id,
    taskId: task.id,
    templateId: submission.templateId,
    submissionId: submission.id,
    photoRequestId,
    responseId: response.id,
  });
  const otherScreens: ScreenRow[] = [
    ['location-photos', 'LocationPhotos', { locationId: location.id }],
    ['sent-broadcast', 'BroadcastDetail', { broadcastId: sentBroadcast.id }],
    ['recipients', 'RecipientSearch', { broadcastId: sentBroadcast.id }],
  ];
  return [...LIST_SCREENS, ...otherScreens, ...detailScreens];
}

async function openScreen(phone: Phone, [, route, params, segment]: ScreenRow) {
  await phone.navigate(route, params);
  if (segment) await phone.openTab(segment);
}

async function loadScreens(phone: Phone, screens: ScreenRow[]) {
  for (const screen of screens) {
    await openScreen(phone, screen);
    await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  }
}

/** Captures each screen, after waiting for `expectedText` when it is given. */
async function captureScreens(phone: Phone, state: string, screens: ScreenRow[], expectedText?: string) {
  for (const screen of screens) {
    await openScreen(phone, screen);
    if (expectedText) await expect(phone.getText(expectedText).last()).toBeVisible();
    await phone.captureScreen(`state-${state}-${screen[0]}`);
  }
}

/** Opens the app with `handleRoute` answering the matching requests from the first one on. */
async function openInterceptedPhone(openPhone, user, path: RegExp, handleRoute: (route: Route) => unknown) {
  const phone: Phone = await openPhone();
  await phone.page.route(({ pathname }) => path.test(pathname), handleRoute);
  await phone.page.evaluate((token) => localStorage.setItem('token', token), user.token);
  await phone.page.reload();
  return phone;
}

const leavePending = () => undefined;
const failRequest = (route: Route) => route.fulfill({ status: 500, json: { code: 'internal', message: 'test' } });

test.describe.configure({ timeout: 240_000 });

test('first load', async ({ org, openPhone }) => {
  const screens = await createRecords(org);
  const phone = await openInterceptedPhone(openPhone, org.admin, CONTENT_PATH, leavePending);
  await phone.getButton('Settings').waitFor();
  await captureScreens(phone, 'loading', screens);
});

test('read failed without a cache', async ({ org, openPhone }) => {
  const screens = await createRecords(org);
  const phone = await openInterceptedPhone(openPhone, org.admin, CONTENT_PATH, failRequest);
  await phone.getButton('Settings').waitFor();
  await captureScreens(phone, 'failed', screens, "Couldn't load");
});

test('read failed with a cache', async ({ org, openPhone }) => {
  const screens = await createRecords(org);
  const phone = await openPhone(org.admin);
  await loadScreens(phone, screens);
  // The board is the last query that the screens load.
  await phone.waitForCache('getPhotoBoard');
  await phone.page.route(({ pathname }) => CONTENT_PATH.test(pathname), failRequest);
  await phone.restart();
  // Events alone keep a cached chat current, so it makes no request that could fail. Reports are never cached.
  const refreshingScreens = screens.filter(([name]) => name !== 'chat' && name !== 'reports');
  await captureScreens(phone, 'stale', refreshingScreens, "Couldn't refresh");
});

test('offline', async ({ org, openPhone }) => {
  const screens = await createRecords(org);
  const phone = await openPhone(org.admin);
  await loadScreens(phone, screens);
  await phone.setOnline(false);
  await captureScreens(phone, 'offline', screens, "You're offline");
});

test('offline without a cache', async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);
  await phone.getButton('Settings').waitFor();
  await phone.setOnline(false);
  await captureScreens(phone, 'uncached', [['task', 'TaskDetail', { taskId: randomUUID() }]], 'No connection');
});

test('trial ended', async ({ org, openPhone }) => {
  const screens = await createRecords(org);
  await org.setTrialEnd(new Date(0));
  await captureScreens(await openPhone(org.admin), 'expired', [...screens, ...EDITOR_SCREENS]);
});

test('deleted or no access', async ({ org, openPhone }) => {
  const id = randomUUID();
  const ids = {
    workspaceId: id,
    topicId: id,
    broadcastId: id,
    taskId: id,
    templateId: id,
    submissionId: id,
    photoRequestId: id,
    responseId: id,
  };
  await captureScreens(await openPhone(org.member), 'no-access', listDetailScreens(ids), 'No longer available');
});

test('refused broadcast', async ({ org, openPhone }) => {
  const phone = await openPhone(org.manager);
  await phone.openTab('Broadcasts');
  await phone.getButton('New broadcast').click();
  await phone.getField('Title').fill('Winter window goes live today');
  await phone.setOnline(false);
  await phone.getButton('Send announcement').click();
  await phone.getButton('Send now').click();
  await org.setTrialEnd(new Date(0));
  await phone.setOnline(true);
  await expect(phone.getText(/Not sent/)).toBeVisible();
  await phone.captureScreen('state-refused-broadcast');
});

for (const [name, handleRoute, expectedRole] of [
  ['account-loading', leavePending, 'progressbar'],
  ['account-failed', failRequest, 'heading'],
] as const) {
  test(name, async ({ org, openPhone }) => {
    const phone = await openInterceptedPhone(openPhone, org.member, /^\/me$/, handleRoute);
    await expect(phone.page.getByRole(expectedRole)).toBeVisible();
    await phone.captureScreen(`state-${name}`);
  });
}

test('crash', async ({ org, openPhone }) => {
  const phone = await openPhone(org.member);
  // Chat throws while rendering without its route parameters.
  await phone.navigate('Chat');
  await expect(phone.getButton('Restart Awning')).toBeVisible();
  await phone.captureScreen('state-crash');
});

test.describe('narrow phone', () => {
  test.use({ viewport: { width: 320, height: 640 }, fontScale: 2 });

  test('large text and long names', async ({ org, openPhone }) => {
    const screens = await createRecords(org);
    await captureScreens(await openPhone(org.admin), 'long-names', screens);
  });
});
