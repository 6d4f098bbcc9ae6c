import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { ApiError, LIMITS, UPLOAD_LIMIT_MESSAGE } from '@levelmark/core';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromFile } from 'file-type';

import { withTemporaryFile } from './files';

const FILE_FIELD_NAME = 'file';
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const MULTIPART_LIMITS = { fileSize: LIMITS.uploadBytes, files: 1, fields: 10, fieldSize: 1024 };

export interface UploadedFile {
  path: string;
  /** Detected from the content; undefined for an unknown format. */
  contentType: string | undefined;
}

function createSizeError(): ApiError {
  return new ApiError('limit_exceeded', UPLOAD_LIMIT_MESSAGE);
}

/** A failed system call, such as a write to a full disk, is the server's fault; the rest is the client's. */
function rethrowUploadError(error: unknown): never {
  if (error instanceof ApiError || (error instanceof Error && 'syscall' in error)) throw error;
  throw new ApiError('invalid_request', 'The file did not arrive completely. Try again.');
}

async function receiveFile(request: FastifyRequest, path: string): Promise<void> {
  // The multipart parser would wait forever for a request that is already aborted.
  if (request.raw.destroyed) throw new Error('The request was aborted before its body was read');
  const part = request.isMultipart() ? await request.file({ limits: MULTIPART_LIMITS }) : undefined;
  if (part?.fieldname !== FILE_FIELD_NAME) {
    throw new ApiError(
      'invalid_request',
      `Send a file in the multipart field "${FILE_FIELD_NAME}".`,
    );
  }
  part.file.once('limit', () => part.file.destroy(createSizeError()));
  await pipeline(part.file, createWriteStream(path, { flush: true }));
}

/** Streams the request's file to disk, runs `operation` on it and removes it. */
export async function withUploadedFile<Result>(
  request: FastifyRequest,
  mediaDirectory: string,
  operation: (file: UploadedFile) => Promise<Result>,
): Promise<Result> {
  const declaredByteCount = Number(request.headers['content-length']);
  if (declaredByteCount > LIMITS.uploadBytes + MULTIPART_OVERHEAD_BYTES) throw createSizeError();
  return withTemporaryFile(mediaDirectory, async (path) => {
    await receiveFile(request, path).catch(rethrowUploadError);
    const fileType = await fileTypeFromFile(path).catch(rethrowUploadError);
    return operation({ path, contentType: fileType?.mime });
  });
}
