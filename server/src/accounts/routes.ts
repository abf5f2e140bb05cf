import { loginRequest, refreshRequest, registerRequest } from '@point-sale/core/access/api';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Services } from '../http/services';
import { signAccessToken } from './authenticate';
import { logIn } from './login';
import { registerBusiness } from './register';
import { rotateRefreshToken } from './tablets';

export const accountRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  const withAccessToken = <T extends { tabletId: string }>(answer: T) => ({
    ...answer,
    accessToken: signAccessToken(app, services, answer.tabletId),
  });

  app.post('/auth/register', { schema: { body: registerRequest } }, async ({ body }) =>
    withAccessToken(await registerBusiness(services, body)),
  );
  app.post('/auth/login', { schema: { body: loginRequest } }, async ({ body }) =>
    withAccessToken(await logIn(services, body)),
  );
  app.post('/auth/refresh', { schema: { body: refreshRequest } }, async ({ body }) =>
    withAccessToken(await rotateRefreshToken(services.db, body.refreshToken)),
  );
};
