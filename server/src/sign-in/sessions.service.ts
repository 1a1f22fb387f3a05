import { hash, randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { queryPrepared } from '../common/query-prepared.ts';
import { Clock } from '../ports/clock.ts';
import { SessionEntity } from './entities/session.entity.ts';

const TOKEN_BYTES = 32;

const SELECT_SESSION_USERS = `
  SELECT (SELECT user_id FROM sessions WHERE token_hash = requested.hash) AS "userId"
  FROM unnest($1::bytea[]) WITH ORDINALITY AS requested (hash, position) ORDER BY position`;

interface LookupBatch {
  tokenHashes: Buffer[];
  /** One row for each of `tokenHashes`, in the same order. */
  rows: Promise<{ userId: string | null }[]>;
}

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

@Injectable()
export class SessionsService {
  private pendingBatch?: LookupBatch;

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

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
    this.pendingBatch ??= this.createLookupBatch();
    const index = this.pendingBatch.tokenHashes.push(hashToken(token)) - 1;
    const rows = await this.pendingBatch.rows;
    return rows[index]?.userId ?? undefined;
  }

  async revokeSession(token: string): Promise<void> {
    await this.dataSource.manager.delete(SessionEntity, { tokenHash: hashToken(token) });
  }

  private createLookupBatch(): LookupBatch {
    const tokenHashes: Buffer[] = [];
    const rows: LookupBatch['rows'] = setImmediate().then(() => {
      this.pendingBatch = undefined;
      return queryPrepared(this.dataSource.manager, SELECT_SESSION_USERS, [tokenHashes]);
    });
    return { tokenHashes, rows };
  }
}
