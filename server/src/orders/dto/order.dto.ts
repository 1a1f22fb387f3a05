import { Type } from 'class-transformer';
import {
  ArrayMaxSize,
  ArrayNotEmpty,
  ArrayUnique,
  IsInt,
  IsObject,
  IsUUID,
  Matches,
  Max,
  Min,
  ValidateNested,
} from 'class-validator';
import type {
  CodeCheckInput,
  OrderInput,
  OrderItemInput,
  StaffCancellationInput,
} from '../../../../shared/contract/orders.ts';
import {
  MAX_ORDER_ITEM_COUNT,
  MAX_QTY_PER_OFFER,
  PICKUP_CODE_LENGTH,
} from '../../../../shared/rules/limits.ts';
import { normalizeDigitCode } from '../../../../shared/rules/text.ts';
import {
  MultilineTextField,
  NormalizedStringField,
  OptionalField,
} from '../../common/dto-fields.ts';

/** The upper limit of the `integer` column. */
const MAX_ORDER_NUMBER = 2 ** 31 - 1;

class OrderItemDto implements OrderItemInput {
  @NormalizedStringField(value => value.toLowerCase())
  @IsUUID()
  offerId!: string;

  @IsInt()
  @Min(1)
  @Max(MAX_QTY_PER_OFFER)
  qty!: number;
}

export class OrderDto implements OrderInput {
  @Type(() => OrderItemDto)
  @ValidateNested({ each: true })
  @ArrayUnique((item: OrderItemDto | null) => item?.offerId)
  @IsObject({ each: true })
  @ArrayMaxSize(MAX_ORDER_ITEM_COUNT)
  @ArrayNotEmpty()
  items!: OrderItemDto[];

  @IsInt()
  expectedTotalKzt!: number;
}

export class StaffCancellationDto implements StaffCancellationInput {
  @MultilineTextField()
  reason!: string;
}

export class OrderNumberQueryDto {
  @Type(() => Number)
  @IsInt()
  @Min(1)
  @Max(MAX_ORDER_NUMBER)
  number!: number;
}

export class BackofficeRefundDto {
  @OptionalField()
  @MultilineTextField()
  reason?: string;
}

export class CodeCheckDto implements CodeCheckInput {
  @NormalizedStringField(normalizeDigitCode)
  @Matches(new RegExp(`^\\d{${PICKUP_CODE_LENGTH}}$`))
  code!: string;
}
