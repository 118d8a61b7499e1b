import { withoutProof } from '#server/testing/client.js';
import { TODAY } from './fixtures/days.js';
import { expect, test } from './fixtures/index.js';
import { englishOn, findInSpanish } from './fixtures/spanish.js';
import { DaysScreen } from './page-models/DaysScreen.js';
import { ShiftReportScreen } from './page-models/ShiftReportScreen.js';

test.use({ locale: 'es-MX' });

test('a whole day is reported, locked, printed and exported in Spanish', async ({
  phone,
  newPhone,
  manager,
  staff,
}) => {
  test.slow();
  await manager.patch('/settings', { countsDrawer: true, cashoutsPayMachineOut: true });
  await manager.addMachines(1);
  const dana = await staff.addCustomer();
  await staff.pay(dana, 580_00);
  await staff.pay(dana, 20_00, withoutProof);

  const shift = new ShiftReportScreen(findInSpanish(phone.page));
  await phone.open(staff, '/shift');
  await shift.fill({ Start: '1,500' });
  await shift.fillMachine('Machine 1', ['900,10', '0', '600', '0']);
  await shift.fill({ 'To safe': '300', Counted: '1450' });
  await shift.submit();
  await expect(shift.badge).toContainText('Enviado');
  expect.soft(await englishOn(phone.page)).toEqual([]);

  const managerPhone = await newPhone({ locale: 'es-MX' });
  const screen = new DaysScreen(findInSpanish(managerPhone.page));
  const expectSpanish = async (text) => {
    await expect(screen.text(text)).toBeVisible();
    expect.soft(await englishOn(managerPhone.page), text).toEqual([]);
  };
  await managerPhone.open(manager, '/store-report');
  await expect(screen.row('Faltante en caja')).toContainText('$70.10Sam Okafor');
  await screen.button('Submit').click();
  await expectSpanish('Escribe el Fondo inicial, aunque sea 0');
  await screen.fill({ Labor: '100', 'Bank Start': '2000' });
  await screen.button('Submit').click();
  await expect(screen.badge).toContainText('Enviado');

  await screen.button('Lock day').click();
  await expectSpanish('Reporte de tienda enviado');
  await screen.button('Approve').click();
  await expectSpanish('No hay pagos pendientes');
  await screen.button('Lock day').click();
  await expectSpanish('No se podrá hacer ningún pago durante 11 horas');
  await screen.dialog.getByRole('checkbox').click();
  await screen.confirm('Lock');
  await screen.button('See the report').click();
  await screen.button('Audit trail').click();
  await expectSpanish('Alex Rivera bloqueó el día: Ganancia $200.10, Final $2,200.10');
  await screen.button('Back').click();
  expect(await manager.get(`/days/${TODAY}/store-report`)).toMatchObject({
    status: 'locked',
    finalCents: 2200_10,
    shifts: [{ payoutCents: 600_00, overShortCents: -50_10 }],
  });

  await expect(await screen.print('Breve')).toContainText(/Reporte de tienda, 4 mar 2027\s*BLOQUEADO/);
  await expect(await screen.print('Detailed')).toContainText(
    'Faltante en caja · $50.10 · Sam Okafor. Contado: $1,450.00. Esperado: $1,500.10.',
  );

  await screen.button('Past days').click();
  await expectSpanish('Faltante en caja: $50.10');
  const sheet = await screen.printPeriod();
  await expect(sheet).toContainText('Todos los días con actividad están bloqueados.');
  await managerPhone.page.locator('#print-frame').evaluate(({ style }) => (style.width = '190mm'));
  expect(await sheet.evaluate((body) => body.scrollWidth - body.clientWidth), 'beyond the page').toBe(0);
  await screen.openExport();
  const { bytes } = await screen.downloadCsv('Days');
  expect(bytes.toString()).toMatch(/Date,Status,Machines IN.*\r\n2027-03-04,Locked,900\.10,600\.00/);
});
