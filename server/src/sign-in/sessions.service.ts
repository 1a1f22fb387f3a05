import { hash, randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { DAY_MS, HOUR_MS } from '../../../shared/rules/time.ts';
import { queryPrepared } from '../common/query-prepared.ts';
import { JobScheduler } from '../jobs/job-scheduler.ts';
import { Clock } from '../ports/clock.ts';
import { SessionEntity } from './entities/session.entity.ts';

const TOKEN_BYTES = 32;
/** Ends the sessions that nobody revokes, as after an offline sign-out or an uninstall. */
const IDLE_TIMEOUT_MS = 180 * DAY_MS;
/** Keeps almost every lookup free of writes. */
const RENEWAL_INTERVAL_MS = DAY_MS;

const IDLE_SINCE = 'coalesce(renewed_at, created_at)';

/**
 * The sub-select hides the array's length from the planner, which would otherwise plan every call
 * again. `OFFSET 0` keeps each lookup on the primary key instead of a join over the whole table.
 */
const SELECT_SESSIONS = `
  SELECT session.*
  FROM unnest((SELECT $1::bytea[])) WITH ORDINALITY AS requested (hash, position)
  LEFT JOIN LATERAL (
    SELECT user_id AS "userId", ${IDLE_SINCE} <= $3 AS "needsRenewal"
    FROM sessions WHERE token_hash = requested.hash AND ${IDLE_SINCE} > $2 OFFSET 0
  ) session ON true
  ORDER BY position`;

interface LookupBatch {
  tokenHashes: Buffer[];
  /** One row for each of `tokenHashes`, in the same order. It has nulls for an invalid token. */
  rows: Promise<{ userId: string | null; needsRenewal: boolean | null }[]>;
}

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

@Injectable()
export class SessionsService implements OnModuleInit {
  private pendingBatch?: LookupBatch;

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobScheduler: JobScheduler,
  ) {}

  onModuleInit(): void {
    this.jobScheduler.registerJob({
      name: 'delete-expired-sessions',
      intervalMs: HOUR_MS,
      run: () => this.deleteExpiredSessions(),
    });
  }

  /** Returns the session token. Only its hash is stored. */
  async createSession(manager: EntityManager, userId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await manager.insert(SessionEntity, {
      tokenHash: hashToken(token),
      userId,
      createdAt: this.clock.now(),
    });
    return token;
  }

  /**
   * The lookups of one event-loop iteration share a query. It starts after all of them, so a
   * session that was revoked before the call is never found.
   */
  async findUserId(token: string): Promise<string | undefined> {
    const tokenHash = hashToken(token);
    this.pendingBatch ??= this.createLookupBatch();
    const index = this.pendingBatch.tokenHashes.push(tokenHash) - 1;
    const session = (await this.pendingBatch.rows)[index];
    if (session?.needsRenewal) {
      const renewedAt = this.clock.now();
      await this.dataSource.manager.update(SessionEntity, { tokenHash }, { renewedAt });
    }
    return session?.userId ?? undefined;
  }

  async revokeSession(token: string): Promise<void> {
    await this.dataSource.manager.delete(SessionEntity, { tokenHash: hashToken(token) });
  }

  private createLookupBatch(): LookupBatch {
    const tokenHashes: Buffer[] = [];
    const rows: LookupBatch['rows'] = setImmediate().then(() => {
      this.pendingBatch = undefined;
      const nowMs = this.clock.now().getTime();
      return queryPrepared(this.dataSource.manager, SELECT_SESSIONS, [
        tokenHashes,
        new Date(nowMs - IDLE_TIMEOUT_MS),
        new Date(nowMs - RENEWAL_INTERVAL_MS),
      ]);
    });
    return { tokenHashes, rows };
  }

  private async deleteExpiredSessions(): Promise<void> {
    const cutoff = new Date(this.clock.now().getTime() - IDLE_TIMEOUT_MS);
    await this.dataSource.query(`DELETE FROM sessions WHERE ${IDLE_SINCE} <= $1`, [cutoff]);
  }
}
