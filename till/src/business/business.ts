import type { Business } from '@point-sale/core/business/schemas';
import type { Operator } from '../access/operator';
import { write } from '../log/write';

export const saveBusiness = (operator: Operator, edit: Partial<Omit<Business, 'id' | 'currency'>>) =>
  write(operator, ({ record, business }) => record('business', { ...business, ...edit }));
