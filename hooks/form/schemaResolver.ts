import type { ErrorObject } from 'ajv';
import { type FieldErrors, type FieldValues, get, type Resolver, set } from 'react-hook-form';
import { translateKey } from '@/locales/i18n';
import { listSchemaViolations, type SchemaName } from '@/services/api/schemas';
import { formatNumber } from '@/utils/format';

/** Messages by dotted field path, for rules that a schema cannot express. */
export type FieldMessages = Record<string, string | false | undefined>;

const DIGIT_COUNT_PATTERN = /^\^\\d\{(\d+)(?:,(\d+))?\}\$$/;

function describePatternViolation(pattern: string, text: string): string {
  if (pattern.includes('@')) return translateKey('common.validation.email');
  const [, min, max] = DIGIT_COUNT_PATTERN.exec(pattern) ?? [];
  if (!min) return translateKey('common.errors.invalid');
  if (/\D/.test(text)) return translateKey('common.validation.digitsOnly');
  if (max) return translateKey('common.validation.digitRange', { min, max, length: text.length });
  return translateKey('common.validation.digitCount', { min, length: text.length });
}

function describeViolation({ keyword, params, data }: ErrorObject): string {
  if (keyword === 'required' || data === null) return translateKey('common.errors.required');
  switch (keyword) {
    case 'pattern':
      return describePatternViolation(params.pattern, String(data));
    case 'type':
      return translateKey(
        String(params.type).includes('integer') ? 'common.validation.integer' : 'common.validation.number',
      );
    case 'minLength':
    case 'maxLength':
    case 'minimum':
    case 'exclusiveMinimum':
    case 'maximum':
    case 'minItems':
    case 'maxItems':
      return translateKey(`common.validation.${keyword}`, { limit: formatNumber(params.limit) });
    default:
      return translateKey('common.errors.invalid');
  }
}

function getFieldPath({ instancePath, params }: ErrorObject): string {
  return [...instancePath.split('/'), params.missingProperty].filter(Boolean).join('.') || 'form';
}

/** Trims text, except passwords, and turns empty text into null. */
function normalizeValue(key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  return (/password$/i.test(key) ? value : value.trim()) || null;
}

/** Validates a form with a schema of the OpenAPI file, so that the form and the server apply the same rules. */
export function createSchemaResolver<Values extends FieldValues>(
  schemaName: SchemaName,
  validate?: (values: Values) => FieldMessages,
): Resolver<Values> {
  return (typedValues) => {
    const values: Values = JSON.parse(JSON.stringify(typedValues, normalizeValue));
    const messages = [
      ...listSchemaViolations(schemaName, values).map(
        (violation) => [getFieldPath(violation), describeViolation(violation)] as const,
      ),
      ...Object.entries(validate?.(values) ?? {}),
    ];

    const errors: FieldErrors<Values> = {};
    for (const [path, message] of messages) {
      if (message && !get(errors, path)) set(errors, path, { type: 'validate', message });
    }
    return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
  };
}
