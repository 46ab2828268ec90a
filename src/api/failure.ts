import type { Failure } from '@contract/envelope';

import { commonStrings } from '@/i18n/en/common';

/** Why a call failed, with a message fit to show. `status` is 0 when the server gave no answer. */
export class RequestFailure extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: Record<string, string>;

  constructor(status: number, { code, message, details = {} }: Failure['error']) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export function localFailure(code: 'timeout' | 'unreachable' | 'unexpected', status = 0): RequestFailure {
  return new RequestFailure(status, { code, message: commonStrings.t(`failure.${code}`) });
}

export function asFailure(error: unknown): RequestFailure {
  return error instanceof RequestFailure ? error : localFailure('unexpected');
}
