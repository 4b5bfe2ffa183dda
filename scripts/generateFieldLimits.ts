// Writes the upper bound of each named OpenAPI value, so forms and the server share one limit.
import { readFileSync, writeFileSync } from 'node:fs';
import { parse } from 'yaml';

interface Schema {
  maxLength?: number;
  maxItems?: number;
  maximum?: number;
}

const document: { components: { schemas: Record<string, Schema> } } = parse(
  readFileSync('server/api/openapi.yaml', 'utf8'),
);

const limits = Object.fromEntries(
  Object.entries(document.components.schemas).map(([name, schema]) => [
    name.charAt(0).toLowerCase() + name.slice(1),
    schema.maxLength ?? schema.maxItems ?? schema.maximum,
  ]),
);

writeFileSync('src/constants/fieldLimits.json', `${JSON.stringify(limits, null, 2)}\n`);
