import { PartialType } from '@nestjs/swagger';
import { ArrayUnique, IsArray, IsIn, IsNumber, IsString } from 'class-validator';
import {
  CONTENTS_CATEGORIES,
  type ContentsCategory,
  type Diet,
  DIETS,
  type OfferInput,
} from '../../../../shared/contract/offers.ts';
import {
  MultilineTextField,
  OptionalField,
  SingleLineTextField,
  TimestampField,
} from '../../common/dto-fields.ts';

export class OfferInputDto implements OfferInput {
  @SingleLineTextField()
  title!: string;

  @MultilineTextField()
  description!: string;

  @IsIn(CONTENTS_CATEGORIES)
  contentsCategory!: ContentsCategory;

  @IsNumber()
  priceKzt!: number;

  @IsNumber()
  originalPriceKzt!: number;

  @IsNumber()
  stockTotal!: number;

  @TimestampField()
  pickupStart!: string;

  @TimestampField()
  pickupEnd!: string;

  @MultilineTextField()
  terms!: string;

  @IsArray()
  @IsString({ each: true })
  photos!: string[];

  @OptionalField()
  @IsArray()
  @ArrayUnique()
  @IsIn(DIETS, { each: true })
  diets?: Diet[];

  @OptionalField()
  @MultilineTextField()
  allergenNote?: string;
}

export class OfferUpdateDto extends PartialType(OfferInputDto, { skipNullProperties: false }) {}
