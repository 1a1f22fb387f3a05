import { type DataSourceOptions, DefaultNamingStrategy } from 'typeorm';
import { UserEntity } from '../accounts/entities/user.entity.ts';
import { CityEntity } from '../cities/entities/city.entity.ts';
import type { ServerConfig } from '../config/server-config.ts';
import { FavoriteEntity } from '../favorites/entities/favorite.entity.ts';
import { LocationEntity } from '../locations/entities/location.entity.ts';
import { CreateCities1799400000001 } from '../migrations/1799400000001-create-cities.ts';
import { CreateAccounts1799400000002 } from '../migrations/1799400000002-create-accounts.ts';
import { CreateCatalog1799400000003 } from '../migrations/1799400000003-create-catalog.ts';
import { CreateOrders1799400000004 } from '../migrations/1799400000004-create-orders.ts';
import { CreateUserContent1799400000005 } from '../migrations/1799400000005-create-user-content.ts';
import { OfferEntity } from '../offers/entities/offer.entity.ts';
import { CodeCheckLimitEntity } from '../orders/entities/code-check-limit.entity.ts';
import { OrderEntity } from '../orders/entities/order.entity.ts';
import { PaymentEntity } from '../payments/entities/payment.entity.ts';
import { RefundEntity } from '../payments/entities/refund.entity.ts';
import { PhotoEntity } from '../photos/entities/photo.entity.ts';
import { ReviewEntity } from '../reviews/entities/review.entity.ts';
import { SessionEntity } from '../sign-in/entities/session.entity.ts';
import { SignInCodeEntity } from '../sign-in/entities/sign-in-code.entity.ts';
import { SupportMessageEntity } from '../support/entities/support-message.entity.ts';
import { SupportThreadEntity } from '../support/entities/support-thread.entity.ts';
import { buildPoolOptions } from './pool-options.ts';

const CONNECT_TIMEOUT_MS = 10_000;

class SnakeCaseNamingStrategy extends DefaultNamingStrategy {
  override columnName(propertyName: string): string {
    return propertyName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
  }
}

/** A `statementTimeoutMs` of 0 disables the timeout. */
export function buildDataSourceOptions(
  config: ServerConfig,
  statementTimeoutMs: number,
): DataSourceOptions {
  return {
    type: 'postgres',
    url: config.DATABASE_URL,
    poolSize: config.DATABASE_POOL_SIZE,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    extra: buildPoolOptions(statementTimeoutMs),
    installExtensions: false,
    namingStrategy: new SnakeCaseNamingStrategy(),
    entities: [
      CityEntity,
      UserEntity,
      SessionEntity,
      SignInCodeEntity,
      LocationEntity,
      OfferEntity,
      FavoriteEntity,
      OrderEntity,
      CodeCheckLimitEntity,
      PaymentEntity,
      RefundEntity,
      PhotoEntity,
      ReviewEntity,
      SupportThreadEntity,
      SupportMessageEntity,
    ],
    migrations: [
      CreateCities1799400000001,
      CreateAccounts1799400000002,
      CreateCatalog1799400000003,
      CreateOrders1799400000004,
      CreateUserContent1799400000005,
    ],
  };
}
