let forms = 0;

/** Counts a form as half typed until the function that it returns is called. */
export function holdUnsaved(): () => void {
  forms += 1;
  return () => void (forms -= 1);
}

/** For what takes a screen away without navigating: locking the till, and switching store. */
export const hasUnsaved = () => forms > 0;
