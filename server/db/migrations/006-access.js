export default ({ table, text }) => [
  // Null for a code that was mailed or printed by a command.
  `alter table password_resets add column "issuedBy" ${text} references users (id)`,
  `create index reset_codes_by_person on audit_events ("staffId", "createdAt") where action = 'reset_code_issued'`,

  // Tells a restore which of two passwords is the later.
  `alter table users add column "passwordChangedAt" ${text}`,

  // The stores whose staff list a restore could not vouch for.
  table('staff_reviews', `"storeId" ${text} primary key references stores (id)`),

  // Release 1 kept an invitation open beside a later one, and for someone who already belonged to the store.
  `delete from invitations
   where seq not in (select max(seq) from invitations group by "storeId", email)
      or ("storeId", email) in (select "storeId", email from memberships join users on users.id = "userId")`,
];
