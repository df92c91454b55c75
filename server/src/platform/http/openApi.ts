import { errors } from '@art-jobs/contract/errors';
import { accessRules } from '@art-jobs/contract/route';
import { z } from 'zod';
import { routeTable, type RouteEntry } from './routeTable';

type Json = Record<string, unknown>;

const errorBody = z.object({
  error: z.object({
    code: z.enum(Object.keys(errors)),
    message: z.string(),
    values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.JSONSchema {
  const { $schema: _dialect, ...described } = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
  });
  return described;
}

function content(type: string, schema: z.ZodType, io: 'input' | 'output'): Json {
  return { [type]: { schema: jsonSchema(schema, io) } };
}

function parameters(schema: z.ZodObject | undefined, place: 'path' | 'query'): Json[] {
  const { properties = {}, required = [] } = schema ? jsonSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function operation(route: RouteEntry): Json {
  const { body, multipart, result, produces, access } = route;
  const sent = multipart
    ? content('multipart/form-data', multipart, 'input')
    : body && content('application/json', body, 'input');
  const answered = produces
    ? { [produces]: {} }
    : result && content('application/json', result, 'output');
  return {
    summary: route.summary,
    description: `Access: ${accessRules[access]}.`,
    'x-access': access,
    security: access === 'anyone' ? [] : [{ bearer: [] }, ...(access === 'optional' ? [{}] : [])],
    parameters: [...parameters(route.params, 'path'), ...parameters(route.query, 'query')],
    requestBody: sent && { required: true, content: sent },
    responses: {
      [route.status]: { description: 'Done', content: answered },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function describeApi(): Json {
  const paths: Record<string, Json> = {};
  for (const route of routeTable) {
    (paths[route.path.replace(/[:*](\w+)/g, '{$1}')] ??= {})[route.method] = operation(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Art Jobs Recruitment', version: '1' },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: {
          description: 'Refused',
          content: content('application/json', errorBody, 'output'),
        },
      },
    },
  };
}
