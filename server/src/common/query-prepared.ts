import type { PoolClient, QueryResultRow } from 'pg';
import type { EntityManager } from 'typeorm';

const statementNames = new Map<string, string>();

function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

/**
 * Runs `text` as a named prepared statement, inside the transaction of `manager` if it has one.
 * Every connection caches each distinct `text`, so it must come from a small, fixed set.
 */
export async function queryPrepared<Row extends QueryResultRow>(
  manager: EntityManager,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  const queryRunner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
  try {
    const client = (await queryRunner.connect()) as PoolClient;
    const result = await client.query<Row>({ name: getStatementName(text), text, values });
    return result.rows;
  } finally {
    if (!manager.queryRunner) {
      await queryRunner.release();
    }
  }
}
