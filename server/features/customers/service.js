import { randomUUID } from 'node:crypto';
import { summarizeCashouts } from '#core/cashoutTotals';
import { AppError, orNotFound } from '#core/errors';
import { foldName } from '#core/text';
import { readCursor, toPage } from '#server/db/paging.js';
import { readSnapshot, writeInStore } from '#server/db/transactions.js';
import { selectCustomerGroups } from '../totals/cashouts.js';
import {
  deleteCustomer,
  findCustomer,
  insertCustomer,
  selectOthersWithPhone,
  updateCustomer,
} from './queries.js';
import { searchCustomerRows } from './search.js';

const withoutSortKeys = (row) => Object.assign(row, { seq: undefined, foldedName: undefined });

export const searchCustomers = async (scope, { q, cursor }) => {
  const rows = await searchCustomerRows(scope, q, readCursor(cursor));
  return toPage(rows, withoutSortKeys, 'foldedName');
};

const describe = async (scope, id) => {
  const customer = orNotFound(await findCustomer(scope, id));
  return {
    ...customer,
    sharesPhoneWith: await selectOthersWithPhone(scope, customer),
    totals: summarizeCashouts(await selectCustomerGroups(scope, id)),
  };
};

export const getCustomer = (scope, id) => readSnapshot(scope, (snapshot) => describe(snapshot, id));

export const addCustomer = (scope, { id = randomUUID(), name, phone }) =>
  writeInStore(scope, async (tx) => {
    const { storeId, userId, now } = tx;
    const customer = { id, storeId, name, foldedName: foldName(name), phone, createdBy: userId };
    if (await insertCustomer(tx, { ...customer, createdAt: now, updatedAt: now })) return describe(tx, id);

    if (!(await findCustomer(tx, id))) throw new AppError('request_conflict');
    return { ...(await describe(tx, id)), replayed: true };
  });

export const changeCustomer = (scope, id, changes) =>
  writeInStore(scope, async (tx) => {
    const customer = orNotFound(await findCustomer(tx, id));
    const { name = customer.name, phone = customer.phone } = changes;
    await updateCustomer(tx, id, { name, foldedName: foldName(name), phone, updatedAt: tx.now });
    return describe(tx, id);
  });

export const removeCustomer = (scope, id) =>
  writeInStore(scope, async (tx) => {
    const { lastCashoutDate } = orNotFound(await findCustomer(tx, id));
    if (lastCashoutDate) throw new AppError('customer_has_transactions');
    await deleteCustomer(tx, id);
  });
