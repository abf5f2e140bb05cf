/**
 * The figures of release 0.1.0 that today's version shows differently on purpose, each under its reason.
 * A correction edits the recorded figures in place, and CHANGELOG.md tells users about it.
 */
export const corrections = {};
