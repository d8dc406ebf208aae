import type { NotificationData } from '../../device/notifications';

/** The screens that a notification can open, each with the parameter that names its record. */
const ID_PARAMS = new Map([
  ['Chat', 'topicId'],
  ['BroadcastDetail', 'broadcastId'],
  ['PhotoRequest', 'photoRequestId'],
  ['TaskDetail', 'taskId'],
  ['SubmissionDetail', 'submissionId'],
  ['Reports', 'reportId'],
]);

interface Route {
  name: string;
  params?: object;
}

/** Returns the screen that a notification opens, or undefined for one that this release does not know. */
export function getTarget(data: NotificationData): Route | undefined {
  const name = String(data.screen);
  const idParam = ID_PARAMS.get(name);
  if (!idParam || typeof data[idParam] !== 'string') return undefined;
  const sequence = Number(data.sequence);
  return { name, params: { [idParam]: data[idParam], ...(sequence > 0 && { sequence }) } };
}

/** Whether `route` shows the record that a notification is about. */
export function isAboutRoute(data: NotificationData, route: Route | undefined): boolean {
  const idParam = route && ID_PARAMS.get(route.name);
  if (!idParam || data.screen !== route.name) return false;
  return data[idParam] === (route.params as NotificationData | undefined)?.[idParam];
}
