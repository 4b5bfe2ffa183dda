import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

import { HttpError } from './errors';
import type { Schemas } from './types';

/** Ajv refuses OpenAPI 3.0's `nullable` on a schema that has no `type`. */
function convertNullable(_key: unknown, value: unknown): unknown {
  if (value instanceof Object && 'nullable' in value && 'allOf' in value) {
    return { anyOf: [{ allOf: value.allOf }, { type: 'null' }] };
  }
  return value;
}

const source = readFileSync(join(__dirname, '../../server/api/openapi.yaml'), 'utf8');
const ajv = new Ajv({ strict: false });
addFormats(ajv);
ajv.addSchema({ components: parse(source, convertNullable).components }, 'api');

/** Returns the first violation of the named OpenAPI schema, or undefined if `value` conforms. */
function findSchemaViolation(name: keyof Schemas, value: unknown): string | undefined {
  if (ajv.validate(`api#/components/schemas/${name}`, value)) return undefined;
  const [error] = ajv.errors ?? [];
  const field = error?.params.additionalProperty ?? (error?.instancePath.slice(1) || name);
  return `${field}: ${error?.message}`;
}

function trimStrings(value: unknown): unknown {
  if (typeof value === 'string') return value.trim();
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).map(([field, item]) => [
      field,
      typeof item === 'string' ? item.trim() : item,
    ]),
  );
}

function findNulViolation(value: unknown): string | undefined {
  const entry = Object.entries(value ?? {}).find(
    ([, item]) => typeof item === 'string' && item.includes('\0'),
  );
  return entry && `${entry[0]}: must not contain a NUL character`;
}

/** Trims the top-level strings of `input` and validates it against the named OpenAPI schema. */
export function parseInput<N extends keyof Schemas>(
  name: N,
  input: unknown,
  createError: (message: string) => Error = createRequestError,
): Schemas[N] {
  const value = trimStrings(input);
  const violation = findSchemaViolation(name, value) ?? findNulViolation(value);
  if (violation) throw createError(violation);
  return value as Schemas[N];
}

export function createRequestError(message: string): HttpError {
  return new HttpError(400, 'invalidRequest', message);
}
