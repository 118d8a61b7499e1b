import { expect, test } from './fixtures/index.js';
import { ShiftReportScreen } from './page-models/ShiftReportScreen.js';

test('typing reads as Syncing, and as On this phone only once a sync has failed', async ({
  phone,
  staff,
}) => {
  const shift = new ShiftReportScreen(phone.page);
  await phone.open(staff, '/shift');
  await expect(shift.badge).toContainText('Not started');
  await shift.fill({ Start: '200' });
  // Read once, since waiting would let a wrong word pass.
  expect(await shift.badge.textContent()).toMatch(/Syncing|Synced/);
  await expect(shift.badge).toContainText('Synced');

  phone.network.cut();
  await shift.fill({ Start: '250' });
  await expect(shift.badge).toContainText('On this phone');
  await phone.network.restore();
  await expect(shift.badge).toContainText('Synced');
});
