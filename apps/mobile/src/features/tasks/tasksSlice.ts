import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Task, TaskActivity, TaskRole, TaskSeenMarker } from '../../api/api.gen';
import { flattenPages } from '../../api/paging';
import { pickNewer, upsertNewer } from '../../api/versions';
import type { AppState, CachedSlice } from '../../sync/types';
import { isActive } from './status';
import { taskApi } from './taskApi';

/** Tasks and timeline entries together. */
const MAX_RECORD_COUNT_IN_MEMORY = 20_000;
const MAX_PERSISTED_ACTIVE_COUNT = 300;
const MAX_PERSISTED_CLOSED_COUNT = 100;
const MAX_PERSISTED_ACTIVITY_COUNT = 20;

interface TasksState {
  /** Every task that came by list, event or response. Any of them opens offline. */
  tasksById: Record<string, Task>;
  /** The latest entries of each timeline, in ascending version. */
  activitiesByTaskId: Record<string, TaskActivity[]>;
  /** The roles whose list has been fetched, so that no tasks means an empty list. */
  loadedRoles: Partial<Record<TaskRole, true>>;
  /** Records that the member lost access to. A response that was in flight must not bring one back. */
  revokedIds: Record<string, true>;
  /** The version of each task that the member has seen, until the server has recorded it. */
  seenVersions: Record<string, number>;
}

declare module '../../sync/types' {
  interface AppState {
    tasks: TasksState;
  }
}

const initialState: TasksState = {
  tasksById: {},
  activitiesByTaskId: {},
  loadedRoles: {},
  revokedIds: {},
  seenVersions: {},
};

function storeTasks(state: TasksState, tasks: Task[]): void {
  for (const task of tasks) {
    // Keeping the cached object of an unchanged task keeps its row from re-rendering.
    if (!state.revokedIds[task.id]) state.tasksById[task.id] = pickNewer(task, state.tasksById[task.id] ?? task);
  }
}

function storeActivities(state: TasksState, activities: TaskActivity[]): void {
  for (const activity of activities) {
    if (!state.revokedIds[activity.taskId]) upsertNewer((state.activitiesByTaskId[activity.taskId] ??= []), activity);
  }
  for (const taskId of new Set(activities.map((activity) => activity.taskId))) {
    state.activitiesByTaskId[taskId]?.sort((a, b) => a.version - b.version);
  }
}

const { getTask, listTopicTasks, taskPages, taskActivityPages } = taskApi.endpoints;

const tasksSlice = createSlice({
  name: 'tasks',
  initialState,
  reducers: {
    tasksReceived: (state, { payload }: PayloadAction<Task[]>) => storeTasks(state, payload),
    activitiesReceived: (state, { payload }: PayloadAction<TaskActivity[]>) => storeActivities(state, payload),
    accessConfirmed(state, { payload: taskIds }: PayloadAction<string[]>) {
      for (const taskId of taskIds) delete state.revokedIds[taskId];
    },
    accessRevoked(state, { payload: recordIds }: PayloadAction<string[]>) {
      for (const recordId of recordIds) {
        state.revokedIds[recordId] = true;
        delete state.tasksById[recordId];
        delete state.activitiesByTaskId[recordId];
      }
    },
    tasksSeen(state, { payload }: PayloadAction<TaskSeenMarker[]>) {
      for (const { taskId, version } of payload) state.seenVersions[taskId] = version;
    },
    seenMarkersStored(state, { payload }: PayloadAction<TaskSeenMarker[]>) {
      for (const { taskId, version } of payload) {
        if (state.seenVersions[taskId] === version) delete state.seenVersions[taskId];
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(getTask.matchFulfilled, (state, { payload }) => storeTasks(state, [payload]))
      .addMatcher(listTopicTasks.matchFulfilled, (state, { payload }) => storeTasks(state, payload.items))
      .addMatcher(taskActivityPages.matchFulfilled, (state, { payload }) =>
        storeActivities(state, flattenPages(payload.pages)),
      )
      .addMatcher(taskPages.matchFulfilled, (state, { payload, meta }) => {
        const { role, filter } = meta.arg.originalArgs;
        storeTasks(state, flattenPages(payload.pages));
        if (filter === 'active') state.loadedRoles[role] = true;
      }),
});

export const { tasksReceived, activitiesReceived, accessConfirmed, accessRevoked, tasksSeen, seenMarkersStored } =
  tasksSlice.actions;

function selectPersistedState({ tasks: state }: AppState): TasksState {
  const newestFirst = Object.values(state.tasksById).sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  const tasks = [
    ...newestFirst.filter(isActive).slice(0, MAX_PERSISTED_ACTIVE_COUNT),
    ...newestFirst.filter((task) => !isActive(task)).slice(0, MAX_PERSISTED_CLOSED_COUNT),
  ];
  return {
    ...state,
    tasksById: Object.fromEntries(tasks.map((task) => [task.id, task])),
    activitiesByTaskId: Object.fromEntries(
      tasks.map(({ id }) => [id, state.activitiesByTaskId[id]?.slice(-MAX_PERSISTED_ACTIVITY_COUNT) ?? []]),
    ),
    revokedIds: {},
  };
}

function isOversized({ tasks: { tasksById, activitiesByTaskId } }: AppState): boolean {
  return Object.keys(tasksById).length + Object.values(activitiesByTaskId).flat().length > MAX_RECORD_COUNT_IN_MEMORY;
}

export const cachedTasks: CachedSlice = {
  name: tasksSlice.name,
  reducer: tasksSlice.reducer,
  selectPersistedState,
  isOversized,
};
