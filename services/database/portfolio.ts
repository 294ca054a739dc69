import sql from 'sql-template-tag';
import type { Schemas } from '@/types/api';
import type { Database } from './database';
import { findResponse } from './responses';

export const PORTFOLIO_PATH = '/me/portfolio';

/** Deletes from the stored portfolio every organization except `keptOrgIds`. */
export function deleteOtherPortfolioEntries(database: Database, keptOrgIds: string[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const portfolio = (await findResponse<Schemas['Portfolio']>(transaction, PORTFOLIO_PATH))?.body;
    if (!portfolio) return;
    const entries = portfolio.entries.filter(({ orgId }) => keptOrgIds.includes(orgId));
    await transaction.execute(sql`
      UPDATE responses SET body = ${JSON.stringify({ ...portfolio, entries })} WHERE path = ${PORTFOLIO_PATH}`);
    transaction.markChanged('responses');
  });
}
