import type { Projection } from '../log/projection';

declare module '../database/tables' {
  interface DerivedTables {
    /** Without the deleted ones. */
    expenses: {
      id: string;
      storeId: string;
      day: string;
      category: string;
      amount: number;
      tax: number;
      data: string;
    };
  }
}

export const expenseTables: Projection['tables'] = {
  expenses: {
    topic: 'expenses',
    key: ['id'],
    create: [
      `create table expenses (
        id text primary key,
        storeId text not null,
        day text not null,
        category text not null,
        amount integer not null,
        tax integer not null,
        data text not null
      )`,
      `create index expensesByDay on expenses (storeId, day, id)`,
    ],
  },
};
