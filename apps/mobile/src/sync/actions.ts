import { createAction } from '@reduxjs/toolkit';

/** Drops all server data and keeps the outbox and the drafts. */
export const cacheDropped = createAction('cache/dropped');

/** Drops everything that belongs to the member from memory. */
export const memberUnloaded = createAction('member/unloaded');
