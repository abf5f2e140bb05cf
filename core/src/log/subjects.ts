import type { ChangeKind } from './changes';

/** The subject of a definition or a fact that stands alone, or that others join. */
export const ownSubject = (kind: ChangeKind, id: string) => `${kind}:${id}`;
export const saleSubject = (saleId: string) => ownSubject('sale', saleId);
export const purchaseSubject = (purchaseId: string) => `purchase:${purchaseId}`;
