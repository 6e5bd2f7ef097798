/** A request that we turn down on purpose. Its message is shown to the person as it is. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** Also the answer for what belongs to someone else, so that ids reveal nothing. */
export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `That ${thing} was not found.`);
}

export function signedOut(): Refusal {
  return new Refusal(401, 'signed_out', 'Please sign in again.');
}
