import type { RequestFailure } from '../types/feed';

export class RequestError extends Error {
  readonly failure: RequestFailure;

  constructor(failure: RequestFailure, message: string) {
    super(message);
    this.name = 'RequestError';
    this.failure = failure;
  }
}

/** Any error that is not a RequestError comes from fetch or its body stream. */
export function getRequestFailure(error: unknown): RequestFailure {
  return error instanceof RequestError ? error.failure : { kind: 'connection' };
}
