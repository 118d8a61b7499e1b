import assert from 'node:assert/strict';
import { assertFields, storePath } from './store.js';

/** The store report's findings are exactly these, in this order. Only the fields that are named are compared. */
export const assertFindings = async (manager, expected, date) => {
  const { findings } = await manager.get(storePath(date));
  assert.equal(findings.length, expected.length, JSON.stringify(findings));
  expected.forEach((fields, index) => assertFields(findings[index], fields));
};
