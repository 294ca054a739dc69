import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  set,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { ProblemError } from '@/services/api/errors';
import { describeErrorCode } from '@/services/api/errorText';
import type { SchemaName } from '@/services/api/schemas';
import type { QueuedWrite } from '@/services/database/writeQueue';
import { createSchemaResolver, type FieldMessages } from './schemaResolver';

export interface SchemaFormOptions<Values extends FieldValues> {
  schemaName: SchemaName;
  defaultValues: DefaultValues<Values>;
  /** The queue entry that the form corrects. The form opens with its errors. */
  refusedCommand?: QueuedWrite;
  validate?(values: Values): FieldMessages;
  /** Receives valid, trimmed values. A thrown error is shown in the form, which keeps its input. */
  onSubmit(values: Values): Promise<unknown>;
}

export interface SchemaForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit(): Promise<void>;
  /** The last error that names no field of the form, or null. */
  submitError: unknown;
}

/** The server's errors in `error` that name a field of `values`. */
function listFieldErrors<Values extends FieldValues>(
  error: unknown,
  values: object,
): { field: Path<Values>; message: string }[] {
  const isFormField = (field: string): field is Path<Values> => field.replace(/\..*/, '') in values;
  const serverErrors = error instanceof ProblemError ? (error.problem.errors ?? []) : [];
  return serverErrors.flatMap(({ field, code }) =>
    isFormField(field) ? [{ field, message: describeErrorCode(code) }] : [],
  );
}

function getInitialErrors<Values extends FieldValues>({
  refusedCommand,
  defaultValues,
}: SchemaFormOptions<Values>): { errors?: FieldErrors<Values>; submitError: unknown } {
  if (!refusedCommand?.problem) return { submitError: null };
  const refusal = new ProblemError(refusedCommand.problem);
  const fieldErrors = listFieldErrors(refusal, defaultValues);
  if (fieldErrors.length === 0) return { submitError: refusal };
  const errors: FieldErrors<Values> = {};
  for (const { field, message } of fieldErrors) set(errors, field, { type: 'server', message });
  return { errors, submitError: null };
}

export function useSchemaForm<Values extends FieldValues>(options: SchemaFormOptions<Values>): SchemaForm<Values> {
  const { schemaName, defaultValues, validate, onSubmit } = options;
  const [initialErrors] = useState(() => getInitialErrors(options));
  const form = useForm<Values>({
    defaultValues,
    resolver: createSchemaResolver(schemaName, validate),
    errors: initialErrors.errors,
    // A correction was submitted before, so an edit clears the field's error at once.
    mode: initialErrors.errors ? 'onChange' : 'onSubmit',
  });
  const [submitError, setSubmitError] = useState(initialErrors.submitError);
  // A second tap can arrive before the button re-renders as disabled.
  const isSubmitting = useRef(false);

  function showError(error: unknown): void {
    const fieldErrors = listFieldErrors<Values>(error, form.getValues());
    if (fieldErrors.length === 0) setSubmitError(error);
    fieldErrors.forEach(({ field, message }, index) => form.setError(field, { message }, { shouldFocus: index === 0 }));
  }

  async function submitForm(): Promise<void> {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    setSubmitError(null);
    await form
      .handleSubmit((values) => onSubmit(values))()
      .catch(showError);
    isSubmitting.current = false;
  }

  return { ...form, submit: submitForm, submitError };
}
