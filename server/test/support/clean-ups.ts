const cleanUps = [];

/** Runs `cleanUp` after the file's last test, before those that were asked for earlier. */
export const atEnd = (cleanUp) => cleanUps.unshift(cleanUp);

export async function runCleanUps() {
  for (const cleanUp of cleanUps.splice(0)) await cleanUp();
}
