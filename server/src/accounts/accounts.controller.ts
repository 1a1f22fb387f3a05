import { Body, Controller, Get, Patch } from '@nestjs/common';
import type { User, UserStats } from '../../../shared/contract/accounts.ts';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import { CurrentUserId } from '../common/request-params.ts';
import { AccountsService } from './accounts.service.ts';
import { UserUpdateDto } from './dto/user-update.dto.ts';

@Controller()
export class AccountsController {
  constructor(private readonly accounts: AccountsService) {}

  @Get(API_PATHS.user)
  getUser(@CurrentUserId() userId: string): Promise<User> {
    return this.accounts.getUser(userId);
  }

  @Patch(API_PATHS.user)
  updateUser(@CurrentUserId() userId: string, @Body() body: UserUpdateDto): Promise<User> {
    return this.accounts.updateUser(userId, body);
  }

  @Get(API_PATHS.userStats)
  getStats(@CurrentUserId() userId: string): Promise<UserStats> {
    return this.accounts.getStats(userId);
  }
}
