import 'reflect-metadata';
import { Expose, Type } from 'class-transformer';
import { IsInt, IsOptional, IsUrl, Min } from 'class-validator';

export class NominatimConfig {
  /** Base URL of a Nominatim-compatible server. Address search is off while this is unset. */
  @Expose()
  @IsOptional()
  @IsUrl({
    protocols: ['http', 'https'],
    require_protocol: true,
    require_tld: false,
    allow_query_components: false,
  })
  NOMINATIM_URL?: string;

  @Expose()
  @Type(() => Number)
  @Min(1)
  @IsInt()
  NOMINATIM_TIMEOUT_MS: number = 5000;
}
