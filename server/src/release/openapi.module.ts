import { readFileSync } from 'node:fs';
import { Controller, Get, Header, Module } from '@nestjs/common';
import { Access } from '../common/access.ts';

/** `npm run build:server` writes the document beside the compiled form of this file. */
export const OPENAPI_DOCUMENT_URL = new URL('openapi.json', import.meta.url);

@Controller()
class OpenApiController {
  private readonly document = readFileSync(OPENAPI_DOCUMENT_URL);

  @Get('openapi.json')
  @Access('public')
  @Header('content-type', 'application/json')
  getDocument(): Buffer {
    return this.document;
  }
}

@Module({ controllers: [OpenApiController] })
export class OpenApiModule {}
