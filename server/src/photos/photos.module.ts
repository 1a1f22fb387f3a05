import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { PhotoEntity } from './entities/photo.entity.ts';
import { PhotosService } from './photos.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([PhotoEntity])],
  providers: [PhotosService],
  exports: [PhotosService],
})
export class PhotosModule {}
