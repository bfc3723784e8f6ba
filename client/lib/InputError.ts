/** An error in a file or an argument. Commands print the message without a stack trace. */
export class InputError extends Error {
  override name = 'InputError';
}
