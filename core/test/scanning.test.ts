import { expect, test } from 'vitest';
import { burstOf, isSurelyScan, noKeys, withKey } from '../src/sales/keystrokes';
import { readScaleLabel } from '../src/sales/scale-labels';

/** Types each `[keys, milliseconds between them]` after a second's pause, and then Enter at the last one's pace. */
function typed(...stretches) {
  let [run, now, text] = [noKeys, 0, ''];
  for (const [keys, pace] of stretches) {
    now += 1000;
    for (const key of keys) {
      run = withKey(run, (text += key), now);
      now += pace;
    }
  }
  return [run.before, burstOf(run, now)];
}

test('a scanner’s keys are told from a hand’s, also when they follow an amount', () => {
  expect(typed(['4011', 15])).toEqual(['', '4011']);
  expect(typed(['20', 150], ['4011', 15])).toEqual(['20', '4011']);
  expect(typed(['4011', 90])[1]).toBeNull();
  expect(burstOf(withKey(noKeys, '4011', 0), 5)).toBeNull();
});

test.each([
  ['4011', true, true],
  ['GT-12', true, true],
  ['96385074', false, true],
  ['4011', false, false],
  ['5000', true, false],
  ['12.50', true, false],
  ['12345000', false, false],
])('%s, in a burst: %s, is surely a scan: %s', (text, inBurst, isScan) => {
  expect(isSurelyScan(text, { inBurst })).toBe(isScan);
});

test.each([
  ['2100427003757', 'weight', { barcode: '2100427000008', holds: 'weight', value: 375 }],
  ['2100427003757', 'price', { barcode: '2100427000008', holds: 'price', value: 375 }],
  ['2100427003757', 'wholePrice', { barcode: '2100427000008', holds: 'price', value: 37500 }],
  ['212345904503', 'price', { barcode: '212345000007', holds: 'price', value: 450 }],
  ['2100427003757', 'off', null],
  ['2100427003758', 'weight', null],
  ['4006381333931', 'weight', null],
])('the label %s, set to %s, is %j', (code, setting, label) => {
  expect(readScaleLabel(code, setting, 2)).toEqual(label);
});
