import { expect } from '@playwright/test';
import { TEST_TODAY } from '#server/testing/server.js';

export const TODAY = TEST_TODAY;

export const ownReportOn = (date) => `/days/${date}/shift-report`;

export const OWN_REPORT = ownReportOn(TODAY);

export const lockDay = async (manager) => {
  const { version } = await manager.post(`/days/${TODAY}/store-report/submit`, { bankStartCents: 0 });
  await manager.post(`/days/${TODAY}/lock`, { version, reason: 'Closing without every report' });
};

/** The query cache reaches the phone's storage up to a second after it changes. */
export const keptForOffline = (phone) =>
  expect.poll(async () => (await phone.storage())['query-cache']).toContain('shift-report');
