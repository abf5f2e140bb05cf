/** Whose steps to show. Large tablets pose as computers, and only their touch screens give them away. */
export function guessDevice({ userAgent, maxTouchPoints }: Pick<Navigator, 'userAgent' | 'maxTouchPoints'>) {
  const hasTouch = maxTouchPoints > 1;
  if (/iPad|iPhone/.test(userAgent) || (/Macintosh/.test(userAgent) && hasTouch)) return 'ios';
  if (/Android/.test(userAgent) || (/Linux/.test(userAgent) && hasTouch)) return 'android';
  if (/Firefox/.test(userAgent)) return 'firefox';
  if (/Windows/.test(userAgent)) return 'windows';
  return /Macintosh/.test(userAgent) ? 'mac' : 'chrome';
}
