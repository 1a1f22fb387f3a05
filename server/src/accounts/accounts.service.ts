import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import type { User, UserUpdate } from '../../../shared/contract/accounts.ts';
import { CitiesService } from '../cities/cities.service.ts';
import { requireFound } from '../common/domain-error.ts';
import { UserEntity } from './entities/user.entity.ts';
import { toUser } from './user.mapper.ts';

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
}
