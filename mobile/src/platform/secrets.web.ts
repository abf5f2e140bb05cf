import type { Secrets } from '@point-sale/till/ports';

/** A browser has no secure store: its secrets are as safe as its profile. */
export const secrets: Secrets = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
