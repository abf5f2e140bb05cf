/** Something that whoever runs the server can put right. The command prints it without a stack. */
export class SetupError extends Error {}

/** Runs a step that depends on the machine, and says what was being tried if it fails. */
export async function explainFailure<T>(attempted: string, step: () => T | Promise<T>): Promise<T> {
  try {
    return await step();
  } catch (cause) {
    if (cause instanceof SetupError) throw cause;
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new SetupError(`${attempted}: ${message || code}`, { cause });
  }
}

/** `setting` is the one that chose the port. */
export const explainListening = <T>(setting: string, host: string, port: number, listen: () => Promise<T>) =>
  explainFailure(`Cannot listen on HOST ${host}, ${setting} ${port}`, () =>
    listen().catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'EADDRINUSE'
        ? new SetupError(`Port ${port} is in use. Stop the other program, or set ${setting} to a free port.`)
        : error;
    }),
  );
