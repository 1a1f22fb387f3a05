import { Controller, Delete, Get, HttpCode, HttpStatus, Put, Query } from '@nestjs/common';
import type { Page } from '../../../shared/contract/common.ts';
import type { LocationListItem } from '../../../shared/contract/locations.ts';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import { PageQueryDto } from '../common/pagination.ts';
import { CurrentUserId, IdParam } from '../common/request-params.ts';
import { FavoritesService } from './favorites.service.ts';

@Controller()
export class FavoritesController {
  constructor(private readonly favorites: FavoritesService) {}

  @Get(API_PATHS.favorites)
  listFavorites(
    @CurrentUserId() userId: string,
    @Query() query: PageQueryDto,
  ): Promise<Page<LocationListItem>> {
    return this.favorites.listFavorites(userId, query);
  }

  @Put(API_PATHS.favorite)
  @HttpCode(HttpStatus.NO_CONTENT)
  addFavorite(@CurrentUserId() userId: string, @IdParam() locationId: string): Promise<void> {
    return this.favorites.addFavorite(userId, locationId);
  }

  @Delete(API_PATHS.favorite)
  @HttpCode(HttpStatus.NO_CONTENT)
  removeFavorite(@CurrentUserId() userId: string, @IdParam() locationId: string): Promise<void> {
    return this.favorites.removeFavorite(userId, locationId);
  }
}
