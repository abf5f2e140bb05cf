import { createNews } from '@point-sale/till/log/news';
import { QueryObserver } from '@tanstack/react-query';
import { afterPaint } from '@/lib/after-paint';
import { queryClient, refreshQueriesWith, saveAndLeave } from '@/lib/query-client';

const settle = () => new Promise((resume) => afterPaint(() => setTimeout(resume, 20)));
let till, stop;

async function showScreen(name) {
  const read = jest.fn(async () => name);
  const observer = new QueryObserver(queryClient, { queryKey: [name], queryFn: read });
  const leave = observer.subscribe(() => {});
  await settle();
  read.mockClear();
  return { read, leave };
}

async function save() {
  till.announce('local', 'setUp');
  await settle();
}

beforeEach(() => {
  till = createNews();
  stop = refreshQueriesWith(till);
});
afterEach(() => stop());

test('a screen that saves and leaves is not read again, and one that stays is', async () => {
  const [leaving, staying] = [await showScreen('leaving'), await showScreen('staying')];
  await saveAndLeave(() => save().then(leaving.leave));
  await settle();
  expect(leaving.read).toHaveBeenCalledTimes(0);
  expect(staying.read).toHaveBeenCalledTimes(1);
});

test('a save that fails to leave is reported, and holds back no reading', async () => {
  const { read } = await showScreen('form');
  const refused = () => save().then(() => Promise.reject(new Error('Refused.')));
  await expect(saveAndLeave(refused)).rejects.toThrow('Refused.');
  await settle();
  expect(read).toHaveBeenCalledTimes(1);
  await save();
  expect(read).toHaveBeenCalledTimes(2);
});
