import type * as native from './documents';

export const pickSpreadsheet: typeof native.pickSpreadsheet = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: '.csv,.xlsx,.tsv,.txt',
    });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      const bytes = async () => new Uint8Array(await new Response(file).arrayBuffer());
      resolve(file ? { name: file.name, size: file.size, bytes } : null);
    };
    input.click();
  });
