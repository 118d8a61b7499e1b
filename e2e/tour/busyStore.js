import { randomUUID } from 'node:crypto';
import { MAX_ENTRY_CENTS as MOST } from '#core/limits';
import { readingOf, withoutProof } from '#server/testing/client.js';
import { afternoonOf, lockDay, submitShift, submitStoreReport, TODAY, YESTERDAY } from '../fixtures/days.js';

const LOCKED_DAY = '2027-03-02';

/**
 * Three days of a store in which everything has happened once, with ordinary names and amounts beside the
 * longest and the largest. The first day is locked, the second submitted at a loss, and today is under way.
 */
export const openBusyStore = async (server) => {
  server.clock.set(afternoonOf(LOCKED_DAY));
  const manager = await server.openStore({ storeName: 'Saint Bartholomew Avenue Amusements and Arcade' });
  const staff = await manager.hire('Sam Okafor');
  const colleague = await manager.hire('Maximiliana Featherstonehaugh-Cholmondeley');
  const dana = await staff.addCustomer();
  const customer = await staff.addCustomer('Bartholomew Wolfeschlegelsteinhausen Jr', '+44 20 7946 0958 123');
  const machines = [
    ...(await manager.addMachines(2)),
    await manager.post('/machines', { label: 'Wheel of Fortune by the window' }),
  ];
  const allRead = (figures) => machines.map((machine) => [machine, figures]);

  await staff.pay(dana, 4000);
  await submitShift(staff, LOCKED_DAY, allRead([42000, 5000, 6000, 1000]));
  await submitStoreReport(manager, LOCKED_DAY, { laborCents: 12000 });
  await lockDay(manager, LOCKED_DAY);

  server.clock.set(afternoonOf(YESTERDAY));
  await colleague.pay(customer, MOST);
  await submitShift(colleague, YESTERDAY, allRead([MOST, 0, MOST, MOST]), MOST);
  await submitStoreReport(manager, YESTERDAY, { bankStartCents: MOST, laborCents: MOST });

  server.clock.set(afternoonOf(TODAY));
  const [voucher, redeemed] = [await manager.issueVoucher(MOST), await manager.issueVoucher(5000)];
  const batchId = randomUUID();
  await manager.post('/vouchers/batch', { clientRequestId: batchId, amountCents: 2500, count: 3 });
  await colleague.pay(customer, undefined, { type: 'voucher', voucherCode: redeemed.code });
  await staff.pay(dana, 1000, { type: 'bonus' });
  await manager.post(`/cashouts/${(await staff.pay(dana, 6000)).id}/reverse`, { reason: 'Wrong customer' });
  await staff.pay(customer, MOST, withoutProof);
  const cashout = await staff.pay(customer, MOST, { note: 'Jackpot on the wheel, counted twice' });
  await submitShift(colleague, TODAY, allRead([MOST, MOST, 2000, 1000]));
  await staff.put(`/days/${TODAY}/shift-report`, {
    startCents: 20000,
    readings: [readingOf(machines[0], [10000, 5000, 2000, 1000]), readingOf(machines[1], [MOST, 0, 0, MOST])],
  });
  const invitation = await manager.post('/invites', {
    email: 'wilhelmina.vandersteenhoven@accounts.example.com',
    role: 'staff',
  });
  await colleague.call('PATCH', '/me', {
    phone: '555 201 9876',
    address: 'Apartment 14, 2250 North Commonwealth Boulevard, Springfield',
  });
  await colleague.call('POST', '/me/deletion-request');

  const dates = { locked: LOCKED_DAY, submitted: YESTERDAY, today: TODAY };
  return { manager, staff, colleague, customer, cashout, voucher, redeemed, batchId, invitation, dates };
};
