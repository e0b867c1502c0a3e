import { DELETION_DEADLINE_DAYS } from '@domain/contracts/accounts';
import { eq, sql } from 'drizzle-orm';
import { pgView } from 'drizzle-orm/pg-core';
import { deletionRequests, users } from '../accounts/tables';
import { wallets } from '../wallet/tables';

const DEADLINE_INTERVAL = sql.raw(`interval '${DELETION_DEADLINE_DAYS} days'`);

/** Earliest deadline first. */
export const openDeletionRequests = pgView('open_deletion_requests').as((queryBuilder) =>
  queryBuilder
    .select({
      phone: users.phone,
      name: users.name,
      // Drizzle resolves unaliased view columns against one table only.
      balance: sql`${wallets.balance}`.mapWith(wallets.balance).as('balance'),
      requestedAt: sql`${deletionRequests.at}`.mapWith(deletionRequests.at).as('requested_at'),
      deadline: sql`${deletionRequests.at} + ${DEADLINE_INTERVAL}`
        .mapWith(deletionRequests.at)
        .as('deadline'),
    })
    .from(deletionRequests)
    .innerJoin(users, eq(users.id, deletionRequests.userId))
    .innerJoin(wallets, eq(wallets.userId, deletionRequests.userId))
    .where(eq(deletionRequests.status, 'open'))
    .orderBy(deletionRequests.at)
);
