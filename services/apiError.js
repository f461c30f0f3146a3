/** A refusal in the API's error format, or a client-side failure with a code of its own. */
export class ApiError extends Error {
  /** `details` is the response's `error` object; `status` is null when the server sent none. */
  constructor(details, status = null) {
    super(details.message);
    this.name = 'ApiError';
    this.code = details.code;
    this.field = details.field;
    this.retryAfterSec = details.retryAfterSec;
    this.unsentCount = details.unsentCount;
    this.details = details;
    this.status = status;
    this.isOffline = details.code === 'offline';
  }
}

export function createOfflineError(message) {
  return new ApiError({ code: 'offline', message });
}

/** Awaits a storage operation that the caller depends on, and codes its failure for the screens. */
export async function requireStorage(operation) {
  try {
    return await operation;
  } catch (error) {
    throw new ApiError({ code: 'storage_failed', message: `Storage failed: ${error.message}` });
  }
}
