import 'reflect-metadata';
import { Expose, Type } from 'class-transformer';
import { IsInt, IsOptional, IsString, IsUrl, Matches, Max, Min, ValidateIf } from 'class-validator';
import { MAX_GATEWAY_CALL_DURATION_MS } from '../../ports/payment-gateway.ts';

function usesPemFiles(config: KaspiConfig): boolean {
  return config.KASPI_PFX_FILE === undefined;
}

/** Config for scheme r3 of Kaspi's partner API. Property names are the environment variable names. */
export class KaspiConfig {
  /** Includes the scheme and version, as in `https://<host>/r3/v01`. */
  @Expose()
  @IsUrl(
    { protocols: ['https'], require_protocol: true, require_tld: false },
    { message: '$property must be an https:// URL' },
  )
  KASPI_BASE_URL!: string;

  /** Replaces the version in `KASPI_BASE_URL` for status requests only. */
  @Expose()
  @IsOptional()
  @Matches(/^v\d\d$/, { message: '$property must be a version such as v02' })
  KASPI_STATUS_API_VERSION?: string;

  @Expose()
  @Matches(/^\d{12}$/, { message: '$property must be 12 digits' })
  KASPI_ORGANIZATION_BIN!: string;

  @Expose()
  @IsString()
  KASPI_DEVICE_TOKEN!: string;

  /** The client certificate and its key in PKCS #12 format, instead of the two PEM files. */
  @Expose()
  @IsOptional()
  @IsString()
  KASPI_PFX_FILE?: string;

  @Expose()
  @ValidateIf(usesPemFiles)
  @IsString()
  KASPI_CERT_FILE?: string;

  @Expose()
  @ValidateIf(usesPemFiles)
  @IsString()
  KASPI_KEY_FILE?: string;

  /** Decrypts `KASPI_PFX_FILE` or `KASPI_KEY_FILE`. */
  @Expose()
  @IsOptional()
  @IsString()
  KASPI_KEY_PASSPHRASE?: string;

  /** PEM certificates to trust in addition to the public roots. */
  @Expose()
  @IsOptional()
  @IsString()
  KASPI_CA_FILE?: string;

  @Expose()
  @Type(() => Number)
  @Min(100)
  @Max(MAX_GATEWAY_CALL_DURATION_MS)
  @IsInt()
  KASPI_TIMEOUT_MS: number = 6000;
}
