export type ErrorDetails = { code: string; message: string; fields: Record<string, string> };

/** The API answered with an error body. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, details: ErrorDetails) {
    super(details.message);
    this.name = "ApiError";
    this.status = status;
    this.code = details.code;
    this.fields = details.fields;
  }
}

/** No answer came from the API: no connection, a timeout, a proxy error or a captive portal. */
export class NetworkError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "NetworkError";
  }
}

/** A write to the phone's storage failed, usually because the disk is full. */
export class StorageError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "StorageError";
  }
}

/** True for the failures that any request can meet, which are not worth a crash report. */
export function isRequestFailure(error: unknown): boolean {
  return error instanceof NetworkError || error instanceof ApiError;
}

export function toErrorDetails(error: unknown): ErrorDetails {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message, fields: error.fields };
  }
  if (error instanceof NetworkError) return { code: "network_error", message: "", fields: {} };
  if (error instanceof StorageError) return { code: "storage_error", message: "", fields: {} };
  return { code: "unexpected_error", message: "", fields: {} };
}
