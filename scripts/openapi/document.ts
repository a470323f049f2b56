import { z } from 'zod';
import { applicationSchema } from '@/models/application';
import { errorSchema, PROTOCOL_VERSION, serverEntrySchema } from '@/models/protocol';
import { instantSchema, valuesSchema } from '@/models/values';
import { type Route, ROUTES } from './routes';

type JsonSchema = z.core.JSONSchema.BaseSchema;

const SHARED: Record<string, z.ZodType> = {
  Application: applicationSchema,
  Entry: serverEntrySchema,
  Error: errorSchema,
  Instant: instantSchema,
  Values: valuesSchema,
};

/** Refers to each shared schema by its name, but for the one being defined. */
function toJsonSchema(schema: z.ZodType, defining?: string): JsonSchema {
  const { $schema, ...converted } = z.toJSONSchema(schema, {
    // The input side lets unknown properties pass, as both ends of the protocol do.
    io: 'input',
    override({ zodSchema, jsonSchema }) {
      const name = Object.keys(SHARED).find((key) => Object.is(SHARED[key], zodSchema));
      if (!name || name === defining) return;
      for (const key of Object.keys(jsonSchema)) delete jsonSchema[key];
      jsonSchema.$ref = `#/components/schemas/${name}`;
    },
  });
  return converted;
}

function contentOf(kind: Route['body']): object | undefined {
  if (typeof kind === 'string') return { [kind]: {} };
  return kind && { 'application/json': { schema: toJsonSchema(kind) } };
}

function parametersIn(place: string, object: z.ZodType = z.object({})): object[] {
  const { properties = {}, required = [] } = toJsonSchema(object);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function toOperation(path: string, route: Route): object {
  const pathNames = path.match(/(?<=\{)\w+/g) ?? [];
  const statuses = {
    400: 'The request is malformed',
    ...(route.open ? {} : { 401: 'The token is missing, or its session has ended' }),
    ...route.statuses,
  };
  return {
    summary: route.summary,
    security: route.open ? [] : [{ session: [] }],
    parameters: [
      ...parametersIn(
        'path',
        z.object(Object.fromEntries(pathNames.map((name) => [name, z.string()]))),
      ),
      ...parametersIn('query', route.query),
      ...parametersIn('header', route.headers),
    ],
    requestBody: route.body && { required: true, content: contentOf(route.body) },
    responses: Object.fromEntries(
      Object.entries(statuses).map(([status, description]) => [
        status,
        {
          description,
          content:
            Number(status) === 302
              ? undefined
              : contentOf(Number(status) < 300 ? route.reply : errorSchema),
        },
      ]),
    ),
  };
}

export function openApiDocument(): object {
  const paths: Record<string, object> = {};
  for (const [line, route] of Object.entries(ROUTES)) {
    const [method = '', path = ''] = line.split(' ');
    paths[path] = { ...paths[path], [method.toLowerCase()]: toOperation(path, route) };
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Gaugebook protocol',
      version: String(PROTOCOL_VERSION),
      description: 'Written by `npm run openapi`. protocol.md has the rules and the limits.',
    },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      schemas: Object.fromEntries(
        Object.entries(SHARED).map(([name, schema]) => [name, toJsonSchema(schema, name)]),
      ),
    },
  };
}
