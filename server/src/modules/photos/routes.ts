import multipart from '@fastify/multipart';
import { getPhotoQuerySchema, idParamsSchema, LIMITS, photoSchema, uploadPhotoQuerySchema } from '@porchplate/contract';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { findRequestCaller } from '../../http/authentication';
import { UPLOAD_TIMEOUT_MS } from '../../http/timeouts';
import { ApiError, createValidationError } from '../../infrastructure/apiError';
import { createPhoto, readPhoto } from './service';

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  try {
    const file = await request.file();
    if (file) {
      return await file.toBuffer();
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError('photo_too_large', `file must be at most ${LIMITS.maxPhotoBytes} bytes`, { field: 'file' });
    }
  }
  throw createValidationError('file', 'must be a file in a complete multipart/form-data body');
}

export const photoRoutes: FastifyPluginAsyncZod = async app => {
  await app.register(multipart, { limits: { fileSize: LIMITS.maxPhotoBytes, files: 1, fields: 4, fieldSize: 1024 } });

  app.post(
    '/photos',
    {
      config: { access: 'session' },
      handlerTimeout: UPLOAD_TIMEOUT_MS,
      schema: { querystring: uploadPhotoQuerySchema, response: { 201: photoSchema } },
    },
    async (request, reply) => {
      const photo = await createPhoto(request.context, request.query.purpose, await readUpload(request));
      return reply.status(201).send(photo);
    },
  );

  app.get(
    '/photos/:id',
    { config: { access: 'public' }, schema: { params: idParamsSchema, querystring: getPhotoQuerySchema } },
    async (request, reply) => {
      const { bytes, isPublic } = await readPhoto(app.context, {
        photoId: request.params.id,
        size: request.query.size,
        caller: await findRequestCaller(request),
      });
      return reply
        .type('image/webp')
        .header('cache-control', isPublic ? 'public, max-age=604800, immutable' : 'private, no-store')
        .send(bytes);
    },
  );
};
