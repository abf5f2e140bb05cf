import { receiptPage } from '@point-sale/till/receipts/html';
import { printAsync, printToFileAsync } from 'expo-print';
import { printPage, sharePdf } from '@/platform/share';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'page.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ Paths: {}, File: jest.fn(() => ({ write() {}, bytes() {} })) }));

const receipt = receiptPage({ number: '1', rows: [] });

test('an exported PDF has margins on iOS too, and a receipt fills its strip', async () => {
  await sharePdf({ name: 'Sales', html: '' });
  await sharePdf(receipt);
  expect(printToFileAsync.mock.calls.map(([{ margins }]) => margins)).toEqual([
    { top: 40, right: 34, bottom: 40, left: 34 },
    undefined,
  ]);
});

test('cancelling the print dialog is no error, but a failed job is', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printPage(receipt)).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(printPage(receipt)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
