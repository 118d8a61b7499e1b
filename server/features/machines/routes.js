import {
  allMachinesChangeSchema,
  machineChangeSchema,
  newMachineBatchSchema,
  newMachineSchema,
} from '#core/schemas/machines';
import { wholeList } from '#server/db/paging.js';
import { created, listOf, ok } from '#server/http/replyShapes.js';
import { forManagers, forMembers } from '#server/http/routeOptions.js';
import { selectMachines } from './queries.js';
import { Machine } from './replies.js';
import { addMachines, changeAllMachines, changeMachine } from './service.js';

export const machineRoutes = async (store) => {
  store.get(
    '/machines',
    forMembers('List all machines in natural order', { response: ok(listOf(Machine)) }),
    async ({ scope }) => wholeList(await selectMachines(scope)),
  );

  store.post(
    '/machines',
    forManagers('Add a machine', { body: newMachineSchema, response: created(Machine) }),
    async ({ scope, body }, reply) => {
      const [machine] = await addMachines(scope, [body]);
      return reply.code(201).send(machine);
    },
  );

  store.post(
    '/machines/batch',
    forManagers('Add several machines, all or none', {
      body: newMachineBatchSchema,
      response: created(listOf(Machine)),
    }),
    async ({ scope, body }, reply) => {
      const machines = await addMachines(
        scope,
        body.labels.map((label) => ({ label, hasSecondPair: body.hasSecondPair })),
      );
      return reply.code(201).send(wholeList(machines));
    },
  );

  store.patch(
    '/machines',
    forManagers('Say of every machine whether it has IN 2 and OUT 2', {
      body: allMachinesChangeSchema,
      response: ok(listOf(Machine)),
    }),
    async ({ scope, body }) => wholeList(await changeAllMachines(scope, body)),
  );

  store.patch(
    '/machines/:id',
    forManagers('Change a machine’s name, its figures or whether it is active', {
      body: machineChangeSchema,
      response: ok(Machine),
    }),
    ({ scope, params, body }) => changeMachine(scope, params.id, body),
  );
};
