/** Calls `work` in the frame after the one that shows what has been rendered so far. */
export const afterPaint = (work: () => void) =>
  void requestAnimationFrame(() => requestAnimationFrame(() => work()));
