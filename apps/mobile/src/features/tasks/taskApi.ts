import { api, type TaskActivityPage, type TaskFilter, type TaskPage, type TaskRole } from '../../api/api.gen';
import { CURSOR_PAGING, flattenPages } from '../../api/paging';

// The tab shows only the latest few closed tasks, and as many unseen ones as its badge counts.
const PAGE_SIZES: Record<TaskFilter, number> = { active: 50, done: 20, cancelled: 20, unseen: 100 };

/** These queries track loading and paging. Their results go into tasksSlice, which is what screens show. */
export const taskApi = api.injectEndpoints({
  endpoints: (build) => ({
    taskPages: build.infiniteQuery<TaskPage, { role: TaskRole; filter: TaskFilter }, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { role, filter }, pageParam }) => ({
        url: '/tasks',
        params: { role, filter, limit: PAGE_SIZES[filter], cursor: pageParam ?? undefined },
      }),
    }),
    taskActivityPages: build.infiniteQuery<TaskActivityPage, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: taskId, pageParam }) => ({
        url: `/tasks/${taskId}/activity`,
        params: { cursor: pageParam ?? undefined },
      }),
    }),
  }),
});

/**
 * Returns how many tasks a list shows. The slice may hold tasks beyond the loaded pages. Showing them would leave gaps,
 * and a page that adds no row does not trigger the next. When no page can load, every known task is shown.
 */
export function getRowLimit(query: { hasNextPage: boolean; isError: boolean; data?: { pages: TaskPage[] } }): number {
  return query.data && query.hasNextPage && !query.isError ? flattenPages(query.data.pages).length : Infinity;
}
