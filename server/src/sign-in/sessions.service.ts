import { hash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { queryPrepared } from '../common/query-prepared.ts';
import { Clock } from '../ports/clock.ts';
import { SessionEntity } from './entities/session.entity.ts';

const TOKEN_BYTES = 32;

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

@Injectable()
export class SessionsService {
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

  async findUserId(token: string): Promise<string | undefined> {
    const [session] = await queryPrepared<{ user_id: string }>(
      this.dataSource.manager,
      'SELECT user_id FROM sessions WHERE token_hash = $1',
      [hashToken(token)],
    );
    return session?.user_id;
  }

  async revokeSession(token: string): Promise<void> {
    await this.dataSource.manager.delete(SessionEntity, { tokenHash: hashToken(token) });
  }
}
