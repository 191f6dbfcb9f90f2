export const READ_TIMEOUT_MS = 10_000;
export const CONTROL_TIMEOUT_MS = 15_000;
export const MAX_RESPONSE_MEGABYTES = 10;
