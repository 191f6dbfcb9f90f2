import * as z from 'zod';
import { timestampSchema, tradingDateSchema } from '@/model/parsing/fields';
import { DOCUMENTED_MODELS, type DocumentedModel } from './models';

export type JsonSchema = z.core.JSONSchema.BaseSchema;

export function getSchemaUri(name: string): string {
  return `#/components/schemas/${name}`;
}

/** The app parses a time into epoch milliseconds, but the wire format is ISO 8601. */
const setTimeFormat: z.core.ToJSONSchemaParams['override'] = ({ zodSchema, jsonSchema }) => {
  if (Object.is(zodSchema, timestampSchema)) {
    Object.assign(jsonSchema, { type: 'string', format: 'date-time' });
  }
  if (Object.is(zodSchema, tradingDateSchema)) jsonSchema.format = 'date';
};

/** zod writes a nullable schema as `anyOf: [schema, null]`, or as a list of types. */
function removeNull(schema: JsonSchema): JsonSchema {
  if (schema.anyOf?.[0]) return removeNull(schema.anyOf[0]);
  const type = Array.isArray(schema.type) ? schema.type[0] : schema.type;
  return { ...schema, type, items: schema.items && removeNull(schema.items as JsonSchema) };
}

/** Null is canonical only in a field that defaults to it. Elsewhere it is a variant for "unknown". */
function toCanonicalField(jsonSchema: JsonSchema, zodSchema: z.core.$ZodType): JsonSchema {
  const nonNullSchema = removeNull(jsonSchema);
  const isNullable = z.safeParse(zodSchema, undefined).data === null;
  return isNullable ? { anyOf: [nonNullSchema, { type: 'null' }] } : nonNullSchema;
}

function toCanonicalModel(
  { properties = {} }: JsonSchema,
  { schema, descriptions, optionalFields }: DocumentedModel,
): JsonSchema {
  const fields = Object.entries(schema.shape).map(([name, zodSchema]): [string, JsonSchema] => [
    name,
    {
      description: descriptions[name],
      ...toCanonicalField(properties[name] as JsonSchema, zodSchema),
    },
  ]);
  return {
    type: 'object',
    required: Object.keys(properties).filter((name) => !optionalFields.includes(name)),
    properties: Object.fromEntries(fields),
  };
}

/** Converts the app's zod schemas to JSON Schema, without the variants that they also accept. */
export function createComponentSchemas(): Record<string, JsonSchema> {
  const models = Object.entries(DOCUMENTED_MODELS);
  const registry = z.registry<{ id: string }>();
  for (const [id, { schema }] of models) registry.add(schema, { id });
  const { schemas } = z.toJSONSchema(registry, {
    io: 'input',
    uri: getSchemaUri,
    override: setTimeFormat,
  });
  return Object.fromEntries(
    models.map(([name, model]) => [name, toCanonicalModel(schemas[name] ?? {}, model)]),
  );
}
