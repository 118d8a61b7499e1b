export default ({ table, text, int, bytes, rowNumber }) => [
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
    `seq ${rowNumber},
     "storeId" ${text} not null references stores (id),
     "userId" ${text} not null references users (id),
     role ${text} not null check (role in ('staff', 'manager')),
     active ${int} not null check (active in (0, 1)),
     "createdAt" ${text} not null,
     unique ("storeId", "userId")`,
  ),
  'create index memberships_by_user on memberships ("userId", active)',

  table(
    'photos',
    `id ${text} primary key,
     "userId" ${text} not null unique references users (id),
     "contentType" ${text} not null,
     bytes ${bytes} not null`,
  ),

  // A session is a chain of these. `seed` is kept from the refresh that makes a pair until its first use.
  table(
    'token_pairs',
    `"accessHash" ${text} primary key,
     "refreshHash" ${text} not null unique,
     "sessionId" ${text} not null,
     generation ${int} not null,
     "userId" ${text} not null references users (id),
     seed ${text},
     "accessExpiresAt" ${text} not null,
     "expiresAt" ${text} not null,
     unique ("sessionId", generation)`,
  ),
  'create index token_pairs_by_user on token_pairs ("userId")',
  'create index token_pairs_by_expiry on token_pairs ("expiresAt")',

  table('setup_codes', `"codeHash" ${text} primary key`),

  table(
    'password_resets',
    `"codeHash" ${text} primary key,
     "userId" ${text} not null references users (id),
     "expiresAt" ${text} not null`,
  ),

  // `issuedBy` is null for an invitation from the command line.
  table(
    'invitations',
    `seq ${rowNumber},
     id ${text} not null unique,
     "storeId" ${text} not null references stores (id),
     email ${text} not null,
     role ${text} not null check (role in ('staff', 'manager')),
     "codeHash" ${text} not null unique,
     "issuedBy" ${text} references users (id),
     "createdAt" ${text} not null,
     "expiresAt" ${text} not null`,
  ),

  table(
    'throttles',
    `key ${text} primary key,
     attempts ${int} not null,
     "expiresAt" ${text} not null`,
  ),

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
