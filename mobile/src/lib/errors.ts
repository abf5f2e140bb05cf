import { Refusal } from '@point-sale/core/refusal';
import { i18n } from './i18n';

/** What to tell the user about anything that was thrown. */
export function errorText(error: unknown): string {
  if (error instanceof Refusal) return i18n.t(error.template, { replace: error.params });
  const detail = error instanceof Error ? error.message : String(error);
  return /disk is full|disk I\/O|quota/i.test(detail)
    ? i18n.t('This device is out of storage, so nothing was saved. Free some space and try again.')
    : i18n.t('That did not work, and nothing was changed. ({{detail}})', { detail });
}
