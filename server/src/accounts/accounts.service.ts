import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import type { User, UserStats, UserUpdate } from '../../../shared/contract/accounts.ts';
import { CitiesService } from '../cities/cities.service.ts';
import { requireFound } from '../common/domain-error.ts';
import { UserEntity } from './entities/user.entity.ts';
import { toUser } from './user.mapper.ts';

const ESTIMATED_KG_PER_BOX = 1;

const SELECT_SAVINGS = `
  SELECT coalesce(sum(qty), 0) AS box_count,
    coalesce(sum(qty * ("originalPriceKzt" - "unitPriceKzt")), 0) AS saved_kzt
  FROM orders,
    jsonb_to_recordset(items) AS item(qty integer, "originalPriceKzt" integer, "unitPriceKzt" integer)
  WHERE buyer_id = $1 AND status = 'collected'`;

/** The driver returns `bigint` sums as strings. */
interface SavingsRow {
  box_count: string;
  saved_kzt: string;
}

@Injectable()
export class AccountsService {
  constructor(
    @InjectRepository(UserEntity) private readonly users: Repository<UserEntity>,
    private readonly cities: CitiesService,
  ) {}

  async getUser(userId: string): Promise<User> {
    return toUser(requireFound(await this.users.findOneBy({ id: userId })));
  }

  async updateUser(userId: string, update: UserUpdate): Promise<User> {
    if (update.cityId !== undefined) {
      await this.cities.getActiveCity(update.cityId);
    }
    if (Object.values(update).some(value => value !== undefined)) {
      await this.users.update(userId, update);
    }
    return this.getUser(userId);
  }

  async getStats(userId: string): Promise<UserStats> {
    const [savings] = await this.users.query<[SavingsRow]>(SELECT_SAVINGS, [userId]);
    const boxesSaved = Number(savings.box_count);
    return {
      boxesSaved,
      moneySavedKzt: Number(savings.saved_kzt),
      kgSaved: boxesSaved * ESTIMATED_KG_PER_BOX,
    };
  }
}
