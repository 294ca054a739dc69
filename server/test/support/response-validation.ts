import { Ajv2020 } from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import type { Response } from 'supertest';
import { API_SPECIFICATION } from '../../src/http/specification.js';

interface Operation {
  responses: Record<string, { $ref?: string } | undefined>;
}

const ajv = new Ajv2020({ strict: false, allErrors: true });
addFormats.default(ajv);
ajv.addSchema(API_SPECIFICATION, 'api');

const pathItems: Record<string, object> = API_SPECIFICATION.paths;
const operations = Object.entries(pathItems).flatMap(([template, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]: [string, Operation]) => ({
    method: method.toUpperCase(),
    pattern: new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`),
    pointer: `#/paths/${encodeURIComponent(template.replaceAll('/', '~1'))}/${method}`,
    responses: operation.responses,
  })),
);

function findResponsePointer(method: string, path: string, status: number): string | undefined {
  if (status >= 400) return '#/components/responses/Problem';
  const operation = operations.find((candidate) => candidate.method === method && candidate.pattern.test(path));
  const declaration = operation?.responses[status];
  return declaration && (declaration.$ref ?? `${operation.pointer}/responses/${status}`);
}

/** Throws unless the OpenAPI file declares the response's status and its body matches the schema. */
export function validateResponse(method: string, path: string, response: Response): void {
  const label = `${method} ${path} answered ${response.status}`;
  const pointer = findResponsePointer(method, path.replace(/\?.*/, ''), response.status);
  if (!pointer) throw new Error(`${label}, which the OpenAPI file does not declare.`);
  if (!response.type.endsWith('json')) return;

  if (!ajv.validate(`api${pointer}/content/${response.type.replace('/', '~1')}/schema`, response.body)) {
    throw new Error(`${label} with an invalid body: ${ajv.errorsText()}`);
  }
  if (/"\d{4}-\d\d-\d\dT[\d:.]+\+00:00"/.test(response.text)) {
    throw new Error(`${label} with an instant that was not selected through format_instant.`);
  }
}
