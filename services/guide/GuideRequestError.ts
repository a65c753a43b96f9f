export type GuideErrorCode = 'offline' | 'limit_reached' | 'server_error';

export class GuideRequestError extends Error {
  readonly code: GuideErrorCode;

  constructor(code: GuideErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'GuideRequestError';
    this.code = code;
  }
}
