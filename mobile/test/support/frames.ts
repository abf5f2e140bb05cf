/** Where Yoga last put each view, by the view's ref. */
export const frames = new WeakMap();
