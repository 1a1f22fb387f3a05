import { Body, Controller, Post } from '@nestjs/common';
import { IsString } from 'class-validator';
import { DataSource, IsNull } from 'typeorm';
import { UserEntity } from '../../server/src/accounts/entities/user.entity.ts';
import { Access } from '../../server/src/common/access.ts';
import { requireFound } from '../../server/src/common/domain-error.ts';
import { SessionsService } from '../../server/src/sign-in/sessions.service.ts';

class SessionRequestDto {
  @IsString()
  phone!: string;
}

@Controller('dev/sessions')
@Access('public')
export class DevSessionsController {
  constructor(
    private readonly dataSource: DataSource,
    private readonly sessions: SessionsService,
  ) {}

  /** Lets the dev panel switch between existing accounts without the SMS rate limits. */
  @Post()
  async createSession(@Body() { phone }: SessionRequestDto): Promise<{ token: string }> {
    const { manager } = this.dataSource;
    const user = requireFound(
      await manager.findOneBy(UserEntity, { phone, deletionRequestedAt: IsNull() }),
    );
    return { token: await this.sessions.createSession(manager, user.id) };
  }
}
