import type { MultipartValue } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { PHOTO_PURPOSES, type PhotoPurpose } from '../../../shared/contract/photos.ts';
import { MAX_PHOTO_BYTES } from '../../../shared/rules/limits.ts';
import { createInvalidFieldError, DomainError } from '../common/domain-error.ts';

const MULTIPART_LIMITS = { files: 1, fileSize: MAX_PHOTO_BYTES, fields: 4, fieldSize: 100 };
/** Allows for boundaries, part headers and text fields. */
const MAX_REQUEST_BYTES = MAX_PHOTO_BYTES + 16 * 1024;

interface Upload {
  filePath: string;
  purpose: PhotoPurpose;
}

/** Streams the `file` part to a temporary file, which Fastify deletes after the response. */
export async function receiveUpload(request: FastifyRequest): Promise<Upload> {
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) {
    throw new DomainError('PHOTO_TOO_LARGE');
  }
  const { files, values } = await request
    .saveRequestFiles({ limits: MULTIPART_LIMITS })
    .catch((error: unknown) => {
      if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
        throw new DomainError('PHOTO_TOO_LARGE');
      }
      const isFileSystemError = error instanceof Error && 'syscall' in error;
      throw isFileSystemError ? error : createInvalidFieldError('body');
    });
  const file = files.find(({ fieldname }) => fieldname === 'file');
  if (!file) {
    throw new DomainError('VALIDATION_FAILED', { fields: { file: { code: 'REQUIRED' } } });
  }
  const field = values.purpose as MultipartValue | undefined;
  const purpose = PHOTO_PURPOSES.find(value => value === field?.value);
  if (!purpose) {
    throw new DomainError('VALIDATION_FAILED', {
      fields: { purpose: { code: field ? 'INVALID' : 'REQUIRED' } },
    });
  }
  return { filePath: file.filepath, purpose };
}
