import { saveProfileRequestSchema, updateSettingsRequestSchema, userSchema } from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getCurrentUser, saveProfile, updateSettings } from './service';

export const userRoutes: FastifyPluginAsyncZod = async app => {
  app.get('/me', { schema: { response: { 200: userSchema } } }, request => getCurrentUser(request.context));

  app.put(
    '/me',
    { config: { access: 'session' }, schema: { body: saveProfileRequestSchema, response: { 200: userSchema } } },
    request => saveProfile(request.context, request.body),
  );

  app.patch('/me/settings', { schema: { body: updateSettingsRequestSchema, response: { 200: userSchema } } }, request =>
    updateSettings(request.context, request.body),
  );
};
