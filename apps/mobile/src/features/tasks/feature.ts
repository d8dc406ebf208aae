import type { Feature } from '../common/feature';

declare module '../common/feature' {
  interface Routes {
    TaskDetail: { taskId: string };
  }
}

export const tasksFeature: Feature = {};
