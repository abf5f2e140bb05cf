import { Refusal } from '@point-sale/core/refusal';
import { nameFault } from '@point-sale/till/syncing/status';
import { i18n } from './i18n';

/** What to tell the user about anything that was thrown. */
export function errorText(thrown: unknown): string {
  const error = thrown instanceof Refusal ? thrown : nameFault(thrown);
  if (error instanceof Refusal) return i18n.t(error.template, { replace: error.params });
  const detail = error instanceof Error ? error.message : String(error);
  return i18n.t('That did not work, and nothing was changed. ({{detail}})', { detail });
}
