/** The loggable part of an error. The other properties of a PostgreSQL error can quote a row, and so a position. */
export function describeError(error: unknown): { errorCode?: string; stack?: string } {
  const { code, stack } = error as NodeJS.ErrnoException;
  return { errorCode: code, stack };
}
