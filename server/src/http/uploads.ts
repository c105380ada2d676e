import { maxPhotoBytes } from '@dwj/core/contract/photos';
import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

const limits = { fileSize: maxPhotoBytes, files: 3, fields: 10, fieldSize: 200 };

export const toFile = (bytes: Uint8Array, type?: string) =>
  new File([new Uint8Array(bytes)], 'photo', { type });

/** Lets the routes of this scope, and no others, take a form whose files arrive as File objects. */
export async function acceptUploads(scope: FastifyInstance) {
  await scope.register(multipart, { limits });

  scope.addHook('preValidation', async (request) => {
    const entries: [string, unknown][] = [];
    let field = 'photo';
    try {
      for await (const part of request.parts()) {
        field = part.fieldname;
        entries.push([field, part.type === 'file' ? toFile(await part.toBuffer()) : part.value]);
      }
    } catch (error) {
      throw error instanceof scope.multipartErrors.RequestFileTooLargeError
        ? new Refusal('photo_too_large', { field })
        : new Refusal('bad_input', undefined, `The form cannot be read: ${String(error)}`);
    }
    request.body = Object.fromEntries(entries);
  });
}
