import { sql } from 'kysely';
import { SESSION_LIFETIME_MS } from '../../core/accounts/sessions.ts';
import type { Database } from '../../infrastructure/database/database.ts';

interface AssociationSummary {
  id: string;
  name: string;
  memberCount: number;
  storageBytes: number;
  /** When a session was last used. It is accurate to one day. */
  lastActiveOn: string | null;
  lastFeeRunOn: string | null;
  failedJobCount: number;
}

export async function listAssociations(database: Database): Promise<AssociationSummary[]> {
  const { rows } = await sql<AssociationSummary>`
    with failed_jobs as (
      select coalesce(data ->> 'associationId', group_id) as association_id, count(*) as job_count
      from pgboss.job where state = 'failed' group by 1
    )
    select id, name,
      (select count(distinct user_id) from memberships where association_id = associations.id and ended_at is null) as member_count,
      (select coalesce(sum(size_bytes), 0)::bigint from files where association_id = associations.id) as storage_bytes,
      (
        select (max(expires_at) - ${SESSION_LIFETIME_MS} * interval '1 millisecond')::date
        from sessions join memberships on memberships.id = membership_id where association_id = associations.id
      ) as last_active_on,
      (
        select max(created_at)::date from invoices where payee_id = associations.id and kind = 'fee' and is_recurring
      ) as last_fee_run_on,
      coalesce(job_count, 0) as failed_job_count
    from associations left join failed_jobs on failed_jobs.association_id = associations.id::text
    order by name
  `.execute(database);
  return rows;
}
