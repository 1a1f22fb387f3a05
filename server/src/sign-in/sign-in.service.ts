import { Injectable } from '@nestjs/common';
import { DataSource, IsNull } from 'typeorm';
import type {
  SignInCodeRequest,
  SignInRequest,
  SignInResponse,
} from '../../../shared/contract/accounts.ts';
import { normalizePhone } from '../../../shared/rules/phone.ts';
import { UserEntity } from '../accounts/entities/user.entity.ts';
import { toUser } from '../accounts/user.mapper.ts';
import { DomainError } from '../common/domain-error.ts';
import { Clock } from '../ports/clock.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';

function parsePhone(input: string): string {
  const phone = normalizePhone(input);
  if (!phone) {
    throw new DomainError('PHONE_INVALID');
  }
  return phone;
}

@Injectable()
export class SignInService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly signInCodes: SignInCodesService,
    private readonly sessions: SessionsService,
  ) {}

  async requestCode(request: SignInCodeRequest): Promise<void> {
    await this.signInCodes.sendCode(parsePhone(request.phone), request.language);
  }

  /** Creates the account on first sign-in. Later sign-ins update its role and language. */
  async signIn({
    phone: phoneInput,
    code,
    role,
    language,
  }: SignInRequest): Promise<SignInResponse> {
    const phone = parsePhone(phoneInput);
    await this.signInCodes.consumeCode(phone, code);
    // The upsert locks the user row, so a concurrent deletion request cannot miss the new session.
    return this.dataSource.transaction(async manager => {
      await manager
        .createQueryBuilder()
        .insert()
        .into(UserEntity)
        .values({ phone, role, language, createdAt: this.clock.now() })
        .orUpdate(['role', 'language'], ['phone'], {
          indexPredicate: 'deletion_requested_at IS NULL',
        })
        .execute();
      const user = await manager.findOneByOrFail(UserEntity, {
        phone,
        deletionRequestedAt: IsNull(),
      });
      return { token: await this.sessions.createSession(manager, user.id), user: toUser(user) };
    });
  }
}
