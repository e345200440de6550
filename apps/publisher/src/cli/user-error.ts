/** An error that the user can correct. The command prints it without a stack trace and exits with code 1. */
export class UserError extends Error {
  override readonly name = 'UserError';
  /** The corrective action, if `message` does not already state it. */
  readonly fix?: string;

  constructor(message: string, options: ErrorOptions & { fix?: string } = {}) {
    super(message, options);
    this.fix = options.fix;
  }
}
