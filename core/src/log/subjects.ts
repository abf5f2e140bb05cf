import type { ChangeKind } from './changes';

/** The subject of a definition or a fact that stands alone, or that others join. */
export const ownSubject = (kind: ChangeKind, id: string) => `${kind}:${id}`;
export const saleSubject = (saleId: string) => ownSubject('sale', saleId);
export const purchaseSubject = (purchaseId: string) => `purchase:${purchaseId}`;
export const keptApartSubject = (ids: readonly string[]) =>
  ownSubject('keptApart', [...ids].sort().join(' '));

/** Null for a subject that is not a purchase. */
export const purchaseIdIn = (subject: string) =>
  subject.startsWith(purchaseSubject('')) ? subject.slice(purchaseSubject('').length) : null;
