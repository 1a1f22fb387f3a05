import { Controller, Get, Post, Query, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import { PHOTO_PURPOSES, type UploadedPhoto } from '../../../shared/contract/photos.ts';
import { Access } from '../common/access.ts';
import { isBackofficeToken } from '../common/backoffice-token.ts';
import { RateLimitPerMinute } from '../common/rate-limit.ts';
import { BearerToken, CurrentUserId, IdParam } from '../common/request-params.ts';
import { ServerConfig } from '../config/server-config.ts';
import { PhotoQueryDto } from './dto/photo-query.dto.ts';
import { PhotosService } from './photos.service.ts';
import { receiveUpload } from './receive-upload.ts';

const UPLOADS_PER_MINUTE = 30;

const PUBLIC_PHOTO_HEADERS = {
  'cache-control': 'public, max-age=31536000, immutable',
  'cross-origin-resource-policy': 'cross-origin',
};

@Controller()
export class PhotosController {
  constructor(
    private readonly photos: PhotosService,
    private readonly config: ServerConfig,
  ) {}

  @Post(API_PATHS.photos)
  @RateLimitPerMinute(UPLOADS_PER_MINUTE)
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      properties: {
        file: { type: 'string', format: 'binary' },
        purpose: { type: 'string', enum: [...PHOTO_PURPOSES] },
      },
      required: ['file', 'purpose'],
    },
  })
  async uploadPhoto(
    @CurrentUserId() userId: string,
    @Req() request: FastifyRequest,
  ): Promise<UploadedPhoto> {
    const { filePath, purpose } = await receiveUpload(request);
    return this.photos.storePhoto(userId, filePath, purpose);
  }

  @Get(API_PATHS.photo)
  @Access('optional-session')
  @ApiOkResponse({ content: { 'image/webp': { schema: { type: 'string', format: 'binary' } } } })
  async getPhoto(
    @IdParam() photoId: string,
    @Query() { size }: PhotoQueryDto,
    @CurrentUserId() userId: string | undefined,
    @BearerToken() token: string | undefined,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Buffer> {
    const viewer = { userId, isBackoffice: isBackofficeToken(token, this.config) };
    const { image, isPublic } = await this.photos.getImage(photoId, size, viewer);
    reply.type('image/webp');
    if (isPublic) {
      reply.headers(PUBLIC_PHOTO_HEADERS);
    }
    return image;
  }
}
