import { createAction } from '@reduxjs/toolkit';

// These actions change no state. They tell the widget listeners which requests are running.
export const totalsRequested = createAction('activity/totalsRequested');
export const topLinksRequested = createAction('activity/topLinksRequested');
export const bulkOperationStarted = createAction('activity/bulkOperationStarted');
export const bulkOperationFinished = createAction('activity/bulkOperationFinished');
