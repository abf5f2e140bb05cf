import type { PasswordGuard } from '../accounts/passwords';
import type { Config } from '../config';
import type { Engine } from '../database/engine';
import type { DiskWatch } from '../operating/disk';

export interface Services {
  engine: Engine;
  config: Config;
  disk: DiskWatch;
  checkPassword: PasswordGuard;
}
