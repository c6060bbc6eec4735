import type {EntityManager} from 'typeorm';

/** Waits until no other transaction, in any process, holds the named lock. Held until this one ends. */
export async function takeLock(
  transaction: EntityManager,
  name: string,
): Promise<void> {
  await transaction.query(
    'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
    [name],
  );
}
