/** Widths in the figure type, as parts of its size. */
const WIDE = 0.64;
const NARROW = 0.3;

/** The type size at which an amount stays on one line of `room` points, if that is less than `usual`. */
export function sizeToFit(figure: string, room: number, usual: number): number | undefined {
  const wide = figure.replace(/[.,\s]/g, '').length;
  const size = Math.floor(room / (wide * WIDE + (figure.length - wide) * NARROW));
  return size < usual ? size : undefined;
}
