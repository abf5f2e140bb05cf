import { startApp } from '@/stores/session';

// The database opens on a thread of its own, while the router and the screens load.
void startApp();
