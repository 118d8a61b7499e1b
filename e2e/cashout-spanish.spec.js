import { CREATE, reconnect, SETTLE, test } from './fixtures/cashoutForm.js';
import { expect } from './fixtures/index.js';
import { englishOn, findInSpanish } from './fixtures/spanish.js';
import { VouchersScreen } from './page-models/VouchersScreen.js';

test.use({ locale: 'es-MX' });
test.beforeEach(({ page }) => findInSpanish(page));

test('a payout whose reply is lost is told, paid once and printed in Spanish', async ({
  phone,
  page,
  form,
  receipt,
  amountsOnRecord,
}) => {
  phone.network.loseReply(CREATE);
  phone.network.cut(SETTLE);
  await form.confirmAndSave();
  await expect(form.alert('Sin conexión — pago no guardado')).toContainText(
    'No pagues todavía. El pago de $40.00 a Dana Ruiz se revisará al volver la conexión.',
  );
  expect(await englishOn(page)).toEqual([]);

  await reconnect(phone);
  await expect(receipt.slip).toContainText('Sí se guardó$40.00para Dana Ruiz');
  await expect(receipt.slip).toContainText('Entrega el dinero solo si nadie lo ha entregado.');
  await expect(receipt.laterCashouts).toContainText('Ninguno');
  expect(await englishOn(page)).toEqual([]);
  const receiptLink = page.url();
  await receipt.button('Got it').click();
  await expect(form.amount).toHaveValue('');

  await form.enter({ customer: 'Dana Ruiz', amount: '40' });
  await form.confirm();
  await expect(form.dialog).toContainText('Le pagaste $40.00 a este cliente hace menos de un minuto.');

  await phone.goTo(receiptLink);
  await expect(receipt.slip).toContainText('Copia — no pagues de nuevo');
  expect(await receipt.print()).toMatch(
    /lang="es".*Recibo de pago.*Copia — no pagues de nuevo.*\$40\.00.*Pagado por.*No se canjea por dinero/s,
  );
  expect(await amountsOnRecord()).toEqual([4000]);
});

test('vouchers are issued and printed in Spanish', async ({ phone, page, manager }) => {
  const vouchers = new VouchersScreen(page);
  await phone.open(manager, VouchersScreen.path);
  await vouchers.issue('20', '2');
  await expect(vouchers.heading('2 vales de $20.00')).toBeVisible();

  const paper = await vouchers.print('Imprimir 2');
  await expect(paper.getByText('Vale · se paga una sola vez')).toHaveCount(2);
  expect(await englishOn(paper)).toEqual([]);
});
