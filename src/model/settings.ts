import * as z from 'zod';

export const MIN_REFRESH_SEC = 5;
export const MAX_REFRESH_SEC = 60;
const DEFAULT_REFRESH_SEC = 10;

/** An unreadable stored value falls back to the one that exposes the least. */
export const settingsSchema = z.object({
  refreshSec: z.int().min(MIN_REFRESH_SEC).max(MAX_REFRESH_SEC).catch(DEFAULT_REFRESH_SEC),
  biometricLock: z.boolean().catch(true),
  hideAmounts: z.boolean().catch(true),
  demo: z.boolean().catch(false),
});

export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  refreshSec: DEFAULT_REFRESH_SEC,
  biometricLock: false,
  hideAmounts: false,
  demo: false,
};
