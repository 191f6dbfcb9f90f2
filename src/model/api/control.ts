import * as z from 'zod';
import { createEnumSchema, createOptionalSchema, textSchema } from '../parsing/fields';

export const CONTROL_ACTIONS = ['start', 'stop', 'scan', 'paper', 'flatten', 'live'] as const;

export const controlResponseSchema = z.object({
  status: createEnumSchema(['accepted', 'rejected']),
  message: createOptionalSchema(textSchema),
});

export type ControlAction = (typeof CONTROL_ACTIONS)[number];
export type ControlResponse = z.output<typeof controlResponseSchema>;
