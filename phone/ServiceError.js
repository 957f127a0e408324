// `code` is one of the rejection codes in src/libs/services.js.
export class ServiceError extends Error {
  constructor(message, { code, cause }) {
    super(message, { cause });
    this.name = "ServiceError";
    this.code = code;
  }
}
