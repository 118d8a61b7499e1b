import { Refusal } from './replyShapes.js';

// Each route says who may call it. One that says nothing needs a signed-in member of the store in its path.
const allowing =
  (access, documented) =>
  (summary, { response, ...request }) => ({
    config: { access },
    schema: { summary, ...documented, ...request, response: { ...response, default: Refusal } },
  });

export const forAnyone = allowing('anyone', { description: 'Needs no session.', security: [] });
export const forUsers = allowing('user', { description: 'For anyone signed in.' });
export const forMembers = allowing('member', { description: 'For the store’s staff and managers.' });
export const forManagers = allowing('manager', { description: 'For managers only.' });

/** 201 for something new, 200 for the repeat of a request that already made it. */
export const createdOrReplayed = (reply, record) => reply.code(record.replayed ? 200 : 201).send(record);
