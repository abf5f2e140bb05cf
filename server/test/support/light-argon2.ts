import { createRequire } from 'node:module';

// vitest.config.js gives this module to whatever imports the package, so the package itself is required.
const argon2 = createRequire(import.meta.url)('@node-rs/argon2');

/** Real argon2id at its lowest cost. A hash names its cost, so `verify` reads these and the command's alike. */
export const hash = (password, options?) => argon2.hash(password, { ...options, memoryCost: 8, timeCost: 1 });
export const { verify } = argon2;
