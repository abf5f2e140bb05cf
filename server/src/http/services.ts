import type { PasswordGuard } from '../accounts/passwords';
import type { Config } from '../config';
import type { Engine } from '../database/engine';

export interface Services {
  engine: Engine;
  config: Config;
  checkPassword: PasswordGuard;
}
