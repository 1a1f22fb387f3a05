import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import type { SignInResponse } from '../../../shared/contract/accounts.ts';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import { Access } from '../common/access.ts';
import { RateLimitPerMinute } from '../common/rate-limit.ts';
import { BearerToken } from '../common/request-params.ts';
import { SignInCodeRequestDto, SignInRequestDto } from './dto/sign-in.dto.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInService } from './sign-in.service.ts';

/** High because carrier-grade NAT puts thousands of users behind one IP address. */
const REQUESTS_PER_ADDRESS = 600;

@Controller()
export class SignInController {
  constructor(
    private readonly signInService: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Post(API_PATHS.signInCode)
  @HttpCode(204)
  @Access('public')
  @RateLimitPerMinute(REQUESTS_PER_ADDRESS)
  requestCode(@Body() body: SignInCodeRequestDto): Promise<void> {
    return this.signInService.requestCode(body);
  }

  @Post(API_PATHS.signIn)
  @HttpCode(200)
  @Access('public')
  @RateLimitPerMinute(REQUESTS_PER_ADDRESS)
  signIn(@Body() body: SignInRequestDto): Promise<SignInResponse> {
    return this.signInService.signIn(body);
  }

  @Post(API_PATHS.signOut)
  @HttpCode(204)
  signOut(@BearerToken() token: string): Promise<void> {
    return this.sessions.revokeSession(token);
  }
}
