import { Controller, Get } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import { Access } from '../common/access.ts';

export interface HealthStatus {
  status: 'ok';
}

@Controller()
export class HealthController {
  constructor(private readonly dataSource: DataSource) {}

  @Get(API_PATHS.health)
  @Access('public')
  async checkHealth(): Promise<HealthStatus> {
    await this.dataSource.query('SELECT 1');
    return { status: 'ok' };
  }
}
