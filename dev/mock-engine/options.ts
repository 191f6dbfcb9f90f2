import * as z from 'zod';
import { READ_ENDPOINTS } from '@/engine/endpoints';

export const MOCK_TOKEN = 'mock-engine-token';
export const DEFAULT_MOCK_PORT = 8787;

export const ENDPOINTS = [...READ_ENDPOINTS, 'control'] as const;
export type Endpoint = (typeof ENDPOINTS)[number];

export const FAULTS = [
  'none',
  'unauthorized',
  'server-error',
  'delay',
  'malformed-json',
  'malformed-field',
  'dropped-response',
  'stalled-body',
  'unreachable',
] as const;

export const mockOptionsSchema = z.strictObject({
  fault: z.enum(FAULTS),
  faultEndpoint: z.enum(['all', ...ENDPOINTS]),
  latencyMs: z.number().min(0),
  liveAllowed: z.boolean(),
  pricesMove: z.boolean(),
  unclosableSymbol: z.string().nullable(),
});

export type MockOptions = z.output<typeof mockOptionsSchema>;

export const DEFAULT_MOCK_OPTIONS: MockOptions = {
  fault: 'none',
  faultEndpoint: 'all',
  latencyMs: 0,
  liveAllowed: false,
  pricesMove: false,
  unclosableSymbol: null,
};
