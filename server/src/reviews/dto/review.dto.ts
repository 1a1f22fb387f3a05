import { IsNumber, IsOptional } from 'class-validator';
import type { ReviewInput } from '../../../../shared/contract/reviews.ts';
import { MultilineTextField, OptionalField } from '../../common/dto-fields.ts';

class ReviewTextDto {
  @IsOptional()
  @MultilineTextField()
  text?: string | null;
}

export class ReviewInputDto extends ReviewTextDto implements ReviewInput {
  @IsNumber()
  stars!: number;
}

export class ReviewUpdateDto extends ReviewTextDto implements Partial<ReviewInput> {
  @OptionalField()
  @IsNumber()
  stars?: number;
}
