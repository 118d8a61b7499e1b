import { customerChangeSchema, customerSearchSchema, newCustomerSchema } from '#core/schemas/customers';
import { listOf, NO_CONTENT, ok, repeatable } from '#server/http/replyShapes.js';
import { createdOrReplayed, forMembers } from '#server/http/routeOptions.js';
import { Customer } from './replies.js';
import { addCustomer, changeCustomer, getCustomer, removeCustomer, searchCustomers } from './service.js';

export const customerRoutes = async (store) => {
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
    forMembers('Edit a customer', { body: customerChangeSchema, response: ok(Customer) }),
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
