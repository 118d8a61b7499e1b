import { readFileSync } from 'node:fs';
import { workbookOf } from '#server/testing/customerLists.js';
import { expect, test } from './fixtures/index.js';
import { CustomersScreen } from './page-models/CustomersScreen.js';

test('a manager previews a workbook, watches it import, and exports it again', async ({
  phone,
  page,
  manager,
}) => {
  const customers = new CustomersScreen(page);
  const guests = Array.from({ length: 1200 }, (_, index) => [`Guest ${index}`, 5550000000 + index]);
  const odd = [
    ['José Peña', '(212) 555-0111'],
    ['dana ruiz', 5552013344],
    ['Ana Soto', '5.55201E+09'],
  ];
  await manager.addCustomer();
  await phone.open(manager, '/customers');
  await customers.button('Import and export').click();
  await customers.chooseFile(
    'Clientes.xlsx',
    workbookOf({ Lista: [['Clientes'], ['Nombre', 'Teléfono'], ...odd, ...guests] }),
  );
  await expect(customers.importCounts).toContainText(
    /Nombre, Teléfono.*twice1Cannot be read.*1Will be added1,201/,
  );
  await expect(customers.importProblems).toContainText(
    'Row 5 · Ana Soto · 5.55201E+09A spreadsheet has rounded',
  );
  expect(await manager.get('/customers/count')).toEqual({ count: 1 });

  const reply = phone.network.holdReply('POST /customers/import');
  await customers.button('Add 1,201 customers').click();
  await expect(page.getByRole('progressbar', { name: 'Added 1,201 of 1,201…' })).toBeVisible();
  reply.release();
  await expect(customers.text('1,201 customers were added')).toBeVisible();
  await customers.button('Done').click();
  await expect(customers.row('Guest 0')).toBeVisible();

  await customers.button('Import and export').click();
  const downloading = page.waitForEvent('download');
  await customers.button('Share CSV').click();
  const download = await downloading;
  await customers.chooseFile(download.suggestedFilename(), readFileSync(await download.path()));
  await expect(customers.importCounts).toContainText(
    /customers\.csv.*twice1,202Cannot be read0Will be added0/,
  );
});

test('an unreadable file says what to do, and a lost reply adds nobody twice', async ({
  phone,
  page,
  manager,
}) => {
  const customers = new CustomersScreen(page);
  const list = 'Name;Phone\nJosé Peña;5550100';
  await phone.open(manager, '/customers');
  await customers.button('Import a list').click();
  await customers.chooseFile('huge.csv', Buffer.alloc(10 * 1024 * 1024 + 1));
  await expect(customers.alert('This file is over 10 MB')).toBeVisible();
  await customers.chooseFile('list.csv', Buffer.from(list, 'latin1'));
  await expect(customers.alert('Save it again as “CSV UTF-8”')).toBeVisible();

  await customers.chooseFile('list.csv', list);
  const add = customers.button('Add 1 customer');
  await add.waitFor();
  phone.network.loseReply('POST /customers/import');
  await add.click();
  await expect(customers.alert('Try again: nobody is added twice')).toBeVisible();
  await add.click();
  await expect(customers.text('This file has nobody left to add')).toBeVisible();
  await customers.button('Done').click();
  await expect(customers.rows).toHaveText([/José Peña/]);
});
