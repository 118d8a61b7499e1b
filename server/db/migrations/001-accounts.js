export default ({ table, text, int, rowNumber }) => [
  table(
    'stores',
    `id ${text} primary key,
     name ${text} not null,
     timezone ${text} not null,
     "createdAt" ${text} not null`,
  ),

  table(
    'users',
    `id ${text} primary key,
     "displayName" ${text} not null,
     email ${text} unique,
     "passwordHash" ${text},
     phone ${text},
     address ${text},
     "deletionRequestedAt" ${text},
     "erasedAt" ${text},
     "createdAt" ${text} not null`,
  ),

  table(
    'memberships',
    `"storeId" ${text} not null references stores (id),
     "userId" ${text} not null references users (id),
     role ${text} not null check (role in ('staff', 'manager')),
     active ${int} not null check (active in (0, 1)),
     "createdAt" ${text} not null,
     primary key ("storeId", "userId")`,
  ),
  'create index memberships_by_user on memberships ("userId")',

  table(
    'audit_events',
    `seq ${rowNumber},
     "storeId" ${text} not null references stores (id),
     "businessDate" ${text} not null,
     "actorId" ${text} references users (id),
     action ${text} not null,
     "subjectId" ${text},
     "staffId" ${text} references users (id),
     reason ${text},
     details ${text} not null,
     "createdAt" ${text} not null`,
  ),
  'create index audit_by_store on audit_events ("storeId", seq)',
  'create index audit_by_date on audit_events ("storeId", "businessDate", seq)',
];
