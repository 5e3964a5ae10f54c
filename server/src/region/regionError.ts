/** A failure that the operator can correct. Its message names the cause, so it is printed without a stack. */
export class RegionError extends Error {}
