import { IsIn } from 'class-validator';
import { PHOTO_SIZES, type PhotoSize } from '../../../../shared/contract/photos.ts';

export class PhotoQueryDto {
  @IsIn(PHOTO_SIZES)
  size: PhotoSize = 'full';
}
