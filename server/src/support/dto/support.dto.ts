import { IsIn, IsOptional, IsString, IsUUID } from 'class-validator';
import {
  SUPPORT_THREAD_STATUSES,
  type SupportMessageInput,
  type SupportReadReceipt,
  type SupportThreadInput,
  type SupportThreadStatus,
} from '../../../../shared/contract/support.ts';
import {
  MultilineTextField,
  NormalizedStringField,
  OptionalField,
} from '../../common/dto-fields.ts';
import { PageQueryDto } from '../../common/pagination.ts';

export class MessageTextDto {
  @MultilineTextField()
  text!: string;
}

export class SupportMessageInputDto extends MessageTextDto implements SupportMessageInput {
  @IsOptional()
  @IsString()
  photoUrl?: string | null;
}

export class SupportThreadInputDto extends SupportMessageInputDto implements SupportThreadInput {
  @IsOptional()
  @NormalizedStringField(value => value.toLowerCase())
  @IsUUID()
  orderId?: string | null;
}

export class SupportReadReceiptDto implements SupportReadReceipt {
  @IsUUID()
  messageId!: string;
}

export class ThreadListQueryDto extends PageQueryDto {
  @OptionalField()
  @IsIn(SUPPORT_THREAD_STATUSES)
  status?: SupportThreadStatus;
}

export class ThreadStatusDto {
  @IsIn(SUPPORT_THREAD_STATUSES)
  status!: SupportThreadStatus;
}
