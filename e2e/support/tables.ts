import type { Account } from './account';
import { queryDatabase } from './database';

type Row = Record<string, unknown>;

async function listRows(account: Account, tableName: string, orderColumn: string): Promise<Row[]> {
  // to_jsonb returns dates as ISO 8601 text, which pg would otherwise parse in the local time zone.
  const results = await queryDatabase<{ columns: Row }>(
    `SELECT to_jsonb(${tableName}) AS columns FROM ${tableName}
     WHERE business_id = $1 ORDER BY ${orderColumn}`,
    [account.business.id],
  );
  return results.map(result => result.columns);
}

export function listMemberRows(account: Account): Promise<Row[]> {
  return listRows(account, 'members_member', 'created_at');
}

export function listDocumentRows(account: Account): Promise<Row[]> {
  return listRows(account, 'members_document', 'verified_at');
}

export function listVerificationRows(account: Account): Promise<Row[]> {
  return listRows(account, 'members_verification', 'at');
}

/** Takes hours because PostgreSQL's days are 23 or 25 hours long at a daylight-saving change. */
export async function setTrialAge(account: Account, hourCount: number): Promise<void> {
  await queryDatabase(
    `UPDATE businesses_business SET trial_started_at = now() - make_interval(hours => $2)
     WHERE id = $1`,
    [account.business.id, hourCount],
  );
}
