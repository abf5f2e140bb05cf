import { isPlausible, LONGEST_GAP, PLAUSIBLE } from '@point-sale/core/time/clocks';
import { DAY_LENGTH, MINUTE } from '@point-sale/core/time/days';
import { localValue } from '../database/local-values';
import type { Database } from '../database/tables';
import type { Device } from '../ports';
import type { Clock, ClockStatus } from '../till';

export const CLOCK_TOLERANCE = 5 * MINUTE;
/** Sleep and a restart look like a clock that was set forward, so a night or a closed Sunday must pass. */
const FAR_AHEAD = 2 * DAY_LENGTH;
/** The device's two clocks are not read at one instant. */
const JITTER = 1000;

interface ClockState {
  /** The till's time less the device's. */
  offset: number;
  /** The till's time when it was last read. */
  time: number;
  steady: number;
  /** The last time accepted from the server, and what `steady` was then. */
  heard: { time: number; steady: number } | null;
  /** Someone has typed the time since. */
  typed: boolean;
  /** How far ahead the server's clock is, while it is not believed. */
  serverError: number | null;
}

const stored = localValue<ClockState>('clock');

const withinADay = (a: number, b: number) => Math.abs(a - b) <= DAY_LENGTH;

export async function openClock(db: Database, device: Device): Promise<Clock> {
  const state = (await stored.read(db)) ?? {
    offset: 0,
    time: device.now(),
    steady: device.now(),
    heard: null,
    typed: false,
    serverError: null,
  };
  let readAt = device.elapsed();

  /** Moves the time on. While the device's clock is in doubt, it moves only by what has certainly passed. */
  function read() {
    const passed = device.elapsed() - readAt;
    readAt += passed;
    state.steady += passed;
    state.time += passed;
    const onDevice = device.now();
    const leap = onDevice + state.offset - state.time;
    if (leap > -JITTER && leap <= FAR_AHEAD) state.time += leap;
    const hasJumped = leap < -CLOCK_TOLERANCE || leap > FAR_AHEAD;
    return { ...state, onDevice, doubted: hasJumped || !isPlausible(state.time) };
  }
  type Reading = ReturnType<typeof read>;

  const earliestPossible = ({ heard, steady }: Reading) =>
    heard ? heard.time + steady - heard.steady : PLAUSIBLE.from;

  /** False when it is the server's clock, and not this tablet's, that has jumped. */
  function believes(serverTime: number, reading: Reading): boolean {
    const { time, onDevice, offset, doubted, heard, typed, serverError } = reading;
    if (!isPlausible(serverTime)) return false;
    if (!heard || withinADay(serverTime, time) || (!doubted && withinADay(serverTime, onDevice))) return true;
    if (serverError !== null && withinADay(serverTime, time + serverError)) return false;
    if (serverTime < time) return serverTime >= earliestPossible(reading) - DAY_LENGTH;
    return (
      withinADay(serverTime, onDevice + offset) || ((doubted || typed) && serverTime <= time + LONGEST_GAP)
    );
  }

  function setTo(time: number, { onDevice }: Reading) {
    state.time = time;
    state.offset = time - onDevice;
  }

  function accept(serverTime: number) {
    state.steady = Math.max(state.steady, serverTime);
    state.heard = { time: serverTime, steady: state.steady };
    state.typed = false;
    state.serverError = null;
  }

  function warningOf({ doubted, serverError, offset }: Reading): ClockStatus['clockWarning'] {
    if (doubted) return 'doubted';
    if (serverError !== null) return 'server';
    return Math.abs(offset) <= CLOCK_TOLERANCE ? null : offset < 0 ? 'ahead' : 'behind';
  }

  return {
    now: () => read().time,
    steady: () => read().steady,

    status() {
      const reading = read();
      return { clockWarning: warningOf(reading), serverClockError: reading.serverError ?? 0 };
    },

    hear(serverTime, askedAt) {
      const reading = read();
      // The server read its clock at some moment of the call.
      const latest = serverTime + Math.max(reading.time - askedAt, 0);
      const serverNow = Math.min(Math.max(reading.time, serverTime), latest);
      if (believes(serverNow, reading)) {
        setTo(serverNow, reading);
        accept(serverTime);
      } else state.serverError = serverNow - reading.time;
      return Math.abs(state.time - reading.time) > CLOCK_TOLERANCE;
    },

    possibleTimes() {
      const reading = read();
      const to = isPlausible(reading.time) ? reading.time + LONGEST_GAP : PLAUSIBLE.to;
      return { from: earliestPossible(reading), to };
    },

    answer(time) {
      setTo(time, read());
      state.typed = true;
    },

    believeServer() {
      const reading = read();
      if (reading.serverError === null || !isPlausible(reading.time + reading.serverError)) return;
      setTo(reading.time + reading.serverError, reading);
      accept(state.time);
    },

    save(trx) {
      read();
      return stored.write(trx, state);
    },
  };
}
