/** The time to answer a request. */
export const HANDLER_TIMEOUT_MS = 30_000;

/** The time to receive any request, and to answer an upload. It allows for a photo on a slow mobile connection. */
export const UPLOAD_TIMEOUT_MS = 120_000;
