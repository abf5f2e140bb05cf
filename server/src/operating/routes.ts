import { backupAnswer } from '@point-sale/core/sync/api';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Services } from '../http/services';
import { lacksRoomForBackup } from './daily-backups';
import { lastBackupAt } from './last-backup';

const schema = { summary: 'Ask how old the last backup is', response: { 200: backupAnswer } };

export const backupRoutes: FastifyPluginAsyncZod<Services> = async (app, { engine, config }) => {
  app.get('/sync/backup', { schema }, async () => {
    const at = await lastBackupAt(config, engine.db);
    return { age: at && Math.max(config.now() - at, 0), lacksRoom: await lacksRoomForBackup(config) };
  });
};
