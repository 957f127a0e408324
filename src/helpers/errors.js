// The only error whose `message` is displayed. Native messages can contain paths and record data.
export class UserFacingError extends Error {
  constructor(message, { code = null, cause } = {}) {
    super(message, { cause });
    this.name = "UserFacingError";
    this.code = code;
  }
}

// `fieldErrors` maps a form field's name to its user-facing message.
export class ValidationError extends UserFacingError {
  constructor(fieldErrors) {
    super(Object.values(fieldErrors)[0], { code: "validation" });
    this.name = "ValidationError";
    this.fieldErrors = fieldErrors;
  }
}

export class CancellationError extends Error {
  constructor() {
    super("The user cancelled the operation");
    this.name = "CancellationError";
  }
}

export function throwIfInvalid(fieldErrors) {
  if (Object.keys(fieldErrors).length > 0) throw new ValidationError(fieldErrors);
}

// React Native's AbortSignal has no throwIfAborted().
export function throwIfCancelled(signal) {
  if (signal?.aborted) throw new CancellationError();
}

export function getUserMessage(error, fallbackMessage) {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}

export async function attachUserMessage(promise, message) {
  try {
    return await promise;
  } catch (cause) {
    throw cause instanceof UserFacingError ? cause : new UserFacingError(message, { cause });
  }
}

// Stops waiting for work that cannot itself be interrupted.
export function raceWithSignal(promise, signal) {
  const cancellation = new Promise((resolve, reject) => {
    const rejectAsCancelled = () => reject(new CancellationError());
    if (signal?.aborted) rejectAsCancelled();
    signal?.addEventListener("abort", rejectAsCancelled);
  });
  return Promise.race([promise, cancellation]);
}
