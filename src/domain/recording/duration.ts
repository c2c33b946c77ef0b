export const MAX_RECORDING_MS = 30 * 60_000;
/** The warning starts a minute before the limit. */
export const RECORDING_WARNING_MS = MAX_RECORDING_MS - 60_000;
