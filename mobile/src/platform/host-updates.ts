/** Restarts into each new version, at a moment when `mayRestart` says so. A native app is updated from outside. */
export const takeUpdates = (_mayRestart: () => boolean) => () => {};
