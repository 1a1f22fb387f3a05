import 'reflect-metadata';
import { Expose, Type } from 'class-transformer';
import { IsIn, IsInt, IsOptional, IsString, Matches, Max, Min } from 'class-validator';

/** Config common to every entry point. Property names are the environment variable names. */
export class ServerConfig {
  @Expose()
  @Matches(/^postgres(ql)?:\/\//, { message: '$property must be a postgres:// URL' })
  DATABASE_URL!: string;

  @Expose()
  @Type(() => Number)
  @Min(2)
  @IsInt()
  DATABASE_POOL_SIZE: number = 10;

  @Expose()
  @IsString()
  HOST: string = '127.0.0.1';

  @Expose()
  @Type(() => Number)
  @Min(0)
  @Max(65535)
  @IsInt()
  PORT: number = 3000;

  /** Number of reverse proxies in front of the server. */
  @Expose()
  @Type(() => Number)
  @Min(0)
  @IsInt()
  TRUST_PROXY: number = 0;

  @Expose()
  @IsIn(['silent', 'error', 'warn', 'info'])
  LOG_LEVEL: string = 'info';

  @Expose()
  @IsIn(['on', 'off'])
  BACKGROUND_JOBS: 'on' | 'off' = 'on';

  /** HMAC key for stored sign-in codes. */
  @Expose()
  @IsString()
  SIGN_IN_CODE_SECRET!: string;

  /** The back-office routes respond with 404 while this is unset. */
  @Expose()
  @IsOptional()
  @IsString()
  BACKOFFICE_TOKEN?: string;

  @Expose()
  @Type(() => Number)
  @Min(1)
  @IsInt()
  SMS_HOURLY_LIMIT: number = 1000;

  /** Appended to the sign-in SMS for Android's SMS Retriever API. */
  @Expose()
  @IsOptional()
  @Matches(/^[A-Za-z0-9+/]{11}$/, { message: '$property must be 11 base64 characters' })
  ANDROID_APP_HASH?: string;
}
