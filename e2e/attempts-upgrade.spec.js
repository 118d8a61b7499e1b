import { readFileSync } from 'node:fs';
import { RETIRED, test } from './fixtures/cashoutForm.js';
import { expect } from './fixtures/index.js';
import { CashoutScreen } from './page-models/CashoutScreen.js';
import { VouchersScreen } from './page-models/VouchersScreen.js';

// Copied from the storage of the 1.0.0 web app.
const stored = JSON.parse(readFileSync(new URL('./fixtures/attempts-1.0.0.json', import.meta.url), 'utf8'));

const openWith = async ({ phone, server }, member, name, record, path) => {
  await phone.goTo('/api/v1/health');
  await phone.page.evaluate(
    (entry) => localStorage.setItem(...entry),
    [['kept', server.url, member.id, member.storeId, name].join('|'), JSON.stringify(record)],
  );
  await phone.open(member, path);
};

for (const [status, hasArrived] of [
  ['unknown', true],
  ['unknown', false],
  ['retired', false],
  ['seen', true],
]) {
  test(`a cashout that 1.0.0 stored as ${status}, and that ${hasArrived ? 'arrived' : 'never arrived'}, is paid once`, async ({
    phone,
    page,
    server,
    staff,
    receipt,
    amountsOnRecord,
  }) => {
    const { id, request, shown } = stored[status].attempt;
    await staff.post('/customers', shown.customer);
    if (hasArrived) await staff.post('/cashouts', { ...request, clientRequestId: id });
    await openWith({ phone, server }, staff, 'cashout-attempt', stored[status], '/cashout');

    if (hasArrived) await expect(receipt.savedAfterAll).toBeVisible();
    else {
      await expect(phone.text(RETIRED)).toBeVisible();
      await new CashoutScreen(page).confirmAndSave();
      await expect(receipt.payPrompt).toBeVisible();
    }
    expect(await amountsOnRecord()).toEqual([4000]);
  });
}

for (const hasArrived of [true, false]) {
  test(`an order of vouchers that 1.0.0 stored, and that ${hasArrived ? 'arrived' : 'never arrived'}, is settled`, async ({
    phone,
    server,
    manager,
  }) => {
    if (hasArrived) await manager.post('/vouchers/batch', stored.issue);
    await openWith({ phone, server }, manager, 'voucher-issue', stored.issue, VouchersScreen.path);
    await expect(
      phone.text(hasArrived ? /went through/ : /10 vouchers of \$20\.00 was not issued/),
    ).toBeVisible();
    expect(await manager.get('/vouchers')).toMatchObject({ outstandingCount: hasArrived ? 10 : 0 });
  });
}
