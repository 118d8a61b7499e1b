import { randomUUID } from 'node:crypto';
import { summarizeCashouts } from '#core/cashoutTotals';
import { nameKeys } from '#core/customerSearch';
import { AppError, orNotFound } from '#core/errors';
import { isSamePhone, phoneEnding } from '#core/phones';
import { readCursor, toPage } from '#server/db/paging.js';
import { readSnapshot, writeInStore } from '#server/db/transactions.js';
import { effectOfEdits } from '../audit/edits.js';
import { recordEvent } from '../audit/queries.js';
import { selectCustomerGroups } from '../totals/cashouts.js';
import { deleteCustomer, findCustomer, insertCustomer, updateCustomer } from './queries.js';
import { searchCustomerRows } from './search.js';

const MOST_SHARERS_NAMED = 5;

const withoutSortKeys = (row) => Object.assign(row, { seq: undefined, foldedName: undefined });

export const searchCustomers = async (scope, { q, cursor }) => {
  const rows = await searchCustomerRows(scope, q, readCursor(cursor));
  return toPage(rows, withoutSortKeys, 'foldedName');
};

const findOthersWithPhone = async (scope, customer) =>
  (await searchCustomerRows(scope, phoneEnding(customer.phone)))
    .filter(({ id, phone }) => id !== customer.id && isSamePhone(phone, customer.phone))
    .slice(0, MOST_SHARERS_NAMED)
    .map(({ id, name }) => ({ id, name }));

const describe = async (scope, id) => {
  const customer = orNotFound(await findCustomer(scope, id));
  return {
    ...customer,
    sharesPhoneWith: await findOthersWithPhone(scope, customer),
    totals: summarizeCashouts(await selectCustomerGroups(scope, id)),
  };
};

export const getCustomer = (scope, id) => readSnapshot(scope, (snapshot) => describe(snapshot, id));

export const addCustomer = (scope, { id = randomUUID(), name, phone }) =>
  writeInStore(scope, async (tx) => {
    const { storeId, userId, now } = tx;
    const customer = { id, storeId, name, ...nameKeys(name), phone, createdBy: userId };
    if (await insertCustomer(tx, { ...customer, createdAt: now, updatedAt: now })) return describe(tx, id);

    if (!(await findCustomer(tx, id))) throw new AppError('request_conflict');
    return { ...(await describe(tx, id)), replayed: true };
  });

export const changeCustomer = (scope, id, changes) =>
  writeInStore(scope, async (tx) => {
    if (changes.note !== undefined && tx.role !== 'manager') throw new AppError('forbidden');
    const customer = orNotFound(await findCustomer(tx, id));
    const effect = effectOfEdits(customer, changes);
    if (!effect) return describe(tx, id);

    const { from, to } = effect;
    await updateCustomer(tx, id, { ...to, ...nameKeys(to.name ?? customer.name), updatedAt: tx.now });
    if (customer.lastCashoutDate)
      await recordEvent(tx, 'customer_changed', { subjectId: id, customerName: customer.name, from, to });
    return describe(tx, id);
  });

export const removeCustomer = (scope, id) =>
  writeInStore(scope, async (tx) => {
    const { lastCashoutDate } = orNotFound(await findCustomer(tx, id));
    if (lastCashoutDate) throw new AppError('customer_has_transactions');
    await deleteCustomer(tx, id);
  });
