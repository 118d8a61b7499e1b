import { MAX_IMPORT_BYTES } from '#core/limits';
import {
  customerChangeSchema,
  customerImportSchema,
  customerSearchSchema,
  newCustomerSchema,
} from '#core/schemas/customers';
import { acceptUploads } from '#server/http/input.js';
import { int, listOf, NO_CONTENT, object, ok, repeatable } from '#server/http/replyShapes.js';
import { createdOrReplayed, forManagers, forMembers } from '#server/http/routeOptions.js';
import { importCustomers } from './import/service.js';
import { countCustomers } from './queries.js';
import { Customer, CustomerImport } from './replies.js';
import { addCustomer, changeCustomer, getCustomer, removeCustomer, searchCustomers } from './service.js';

const importRoute = async (store) => {
  acceptUploads(store);

  store.post(
    '/customers/import',
    {
      ...forManagers('Import customers, or preview that: the body is a CSV or .xlsx file', {
        querystring: customerImportSchema,
        response: ok(CustomerImport),
      }),
      bodyLimit: MAX_IMPORT_BYTES,
    },
    ({ scope, body = Buffer.alloc(0), query }) => importCustomers(scope, body, query),
  );
};

export const customerRoutes = async (store) => {
  store.register(importRoute);

  store.get(
    '/customers/count',
    forManagers('Count the customers, which shows how far an import is', {
      response: ok(object({ count: int })),
    }),
    ({ scope }) => countCustomers(scope),
  );

  store.get(
    '/customers',
    forMembers('Search customers by name or phone', {
      querystring: customerSearchSchema,
      response: ok(listOf(Customer)),
    }),
    ({ scope, query }) => searchCustomers(scope, query),
  );

  store.post(
    '/customers',
    forMembers('Add a customer', { body: newCustomerSchema, response: repeatable(Customer) }),
    async ({ scope, body }, reply) => createdOrReplayed(reply, await addCustomer(scope, body)),
  );

  store.get(
    '/customers/:id',
    forMembers('Read a customer with their totals', { response: ok(Customer) }),
    ({ scope, params }) => getCustomer(scope, params.id),
  );

  store.patch(
    '/customers/:id',
    forMembers('Edit a customer. Only a manager may send a note', {
      body: customerChangeSchema,
      response: ok(Customer),
    }),
    ({ scope, params, body }) => changeCustomer(scope, params.id, body),
  );

  store.delete(
    '/customers/:id',
    forMembers('Delete a customer who has no cashouts', { response: NO_CONTENT }),
    async ({ scope, params }, reply) => {
      await removeCustomer(scope, params.id);
      return reply.code(204).send();
    },
  );
};
