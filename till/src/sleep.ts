/** With no delay, it only lets whatever else is waiting run first. */
export const sleep = (delay = 0) => new Promise((resume) => setTimeout(resume, delay));
