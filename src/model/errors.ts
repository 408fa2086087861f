/** A rule of the app refuses an input or an update. `userMessage` is the text for the screen. */
export class ValidationError extends Error {
  readonly userMessage: string

  constructor(message: string, userMessage: string) {
    super(message)
    this.name = 'ValidationError'
    this.userMessage = userMessage
  }
}

export function getUserMessage(error: unknown, defaultMessage: string): string {
  return error instanceof ValidationError ? error.userMessage : defaultMessage
}
