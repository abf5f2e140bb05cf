import type { Checks } from '../sync/check-kit';

export const purchasingChecks: Checks = {};
