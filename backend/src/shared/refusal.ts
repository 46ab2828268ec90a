/** A request that we turn down. `code` is stable, and `message` is fit to show. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Also for what is hidden, so that nobody can tell the two apart. */
export function missing(thing: string): Refusal {
  return new Refusal(404, 'not_found', `This ${thing} is not available.`);
}

export function notAllowed(code: string, message: string): Refusal {
  return new Refusal(403, code, message);
}

export function conflict(code: string, message: string, field?: string): Refusal {
  return new Refusal(409, code, message, field ? { [field]: message } : undefined);
}

export function invalid(field: string, message: string, code = 'invalid'): Refusal {
  return new Refusal(422, code, message, { [field]: message });
}
