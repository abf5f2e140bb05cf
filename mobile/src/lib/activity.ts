const readClocks = () => ({ steady: performance.now(), wall: Date.now() });
let lastInput = readClocks();

/** Call on any input, to put off the idle lock. */
export function noteActivity(): void {
  lastInput = readClocks();
}

/** The steady clock may stop in sleep, and the other can be set. Either is enough to lock the till. */
export const idleFor = () =>
  Math.max(performance.now() - lastInput.steady, Math.abs(Date.now() - lastInput.wall));

/** For a root view: sees every touch without taking it. */
export const watchTouches = {
  onStartShouldSetResponderCapture() {
    noteActivity();
    return false;
  },
};
