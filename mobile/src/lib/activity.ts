let lastInputAt = Date.now();

/** Call on any input, to put off the idle lock. */
export function noteActivity(): void {
  lastInputAt = Date.now();
}

export const idleFor = () => Math.abs(Date.now() - lastInputAt);

/** For a root view: sees every touch without taking it. */
export const watchTouches = {
  onStartShouldSetResponderCapture() {
    noteActivity();
    return false;
  },
};
