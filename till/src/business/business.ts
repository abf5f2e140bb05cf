import type { Business } from '@point-sale/core/business/schemas';
import type { Operator } from '../operations/operator';
import { write } from '../operations/write';

export const saveBusiness = (operator: Operator, fields: Partial<Omit<Business, 'id' | 'currency'>>) =>
  write(operator, ({ edit, business }) => edit('business', business, fields));
