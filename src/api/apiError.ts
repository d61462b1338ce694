import type {ErrorCode} from '../types/entities';

/**
 * `network_error`: no response arrived. `invalid_response`: something other
 * than the Ropeline server answered, such as a captive portal or a proxy.
 */
export type FailureCode = ErrorCode | 'network_error' | 'invalid_response';

/** A failed request. It holds no request body, header or token. */
export class ApiError extends Error {
  readonly code: FailureCode;
  /** The HTTP status, or `null` unless the Ropeline server answered. */
  readonly status: number | null;
  /** Maps each invalid field to the rule that it broke. */
  readonly fields: Record<string, string>;

  constructor(
    code: FailureCode,
    message: string,
    status: number | null = null,
    fields: Record<string, string> = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}

export function getFailureCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}
