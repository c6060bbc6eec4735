/** Something for the operator to put right. Its message is the whole story: print it without a stack. */
export class SetupError extends Error {
  constructor(problem: string, cause?: unknown) {
    // A refused connection to a host with two addresses has a code and no message.
    const {message, code} = (cause ?? {}) as NodeJS.ErrnoException;
    super(cause ? `${problem}: ${message || code || cause}` : problem);
  }
}
