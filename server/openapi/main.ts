import { writeFile } from 'node:fs/promises';
import { OPENAPI_DOCUMENT_URL } from '../src/release/openapi.module.ts';
import { buildOpenApiDocument } from './build-document.ts';

await writeFile(OPENAPI_DOCUMENT_URL, JSON.stringify(await buildOpenApiDocument()));
