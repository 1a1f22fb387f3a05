import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { Access, type AccessLevel } from '../common/access.ts';
import { isBackofficeToken } from '../common/backoffice-token.ts';
import { DomainError } from '../common/domain-error.ts';
import { getBearerToken, getRequest } from '../common/request-params.ts';
import { ServerConfig } from '../config/server-config.ts';
import { SessionsService } from './sessions.service.ts';

/** Global guard: a route requires a session unless `Access` declares another level. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly config: ServerConfig,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const level = this.reflector.getAllAndOverride<AccessLevel | undefined>(Access, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (level === 'public') {
      return true;
    }
    const request = getRequest(context);
    const token = getBearerToken(request);
    if (level === 'backoffice') {
      this.assertBackofficeToken(token);
      return true;
    }
    request.userId = token === undefined ? undefined : await this.sessions.findUserId(token);
    if (request.userId === undefined && level !== 'optional-session') {
      throw new DomainError('UNAUTHENTICATED');
    }
    return true;
  }

  private assertBackofficeToken(token: string | undefined): void {
    if (this.config.BACKOFFICE_TOKEN === undefined) {
      throw new DomainError('NOT_FOUND');
    }
    if (!isBackofficeToken(token, this.config)) {
      throw new DomainError('UNAUTHENTICATED');
    }
  }
}
