// Each route says who may call it. One that says nothing needs a signed-in member of the store in its path.
const allowing =
  (access) =>
  (summary, schema = {}) => ({ config: { access }, schema: { summary, ...schema } });

export const forAnyone = allowing('anyone');
export const forUsers = allowing('user');
export const forMembers = allowing('member');
export const forManagers = allowing('manager');

/** 201 for something new, 200 for the repeat of a request that already made it. */
export const createdOrReplayed = (reply, record) => reply.code(record.replayed ? 200 : 201).send(record);
