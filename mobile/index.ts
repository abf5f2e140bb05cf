import { onceHostIsPrepared } from '@/platform/host';
import { startApp } from '@/stores/session';

// The database opens on a thread of its own, so it goes first, and the router loads meanwhile.
void startApp();
// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run before the line above
onceHostIsPrepared(() => require('expo-router/entry'));
