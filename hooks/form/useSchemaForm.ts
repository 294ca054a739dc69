import { useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm, type UseFormReturn } from 'react-hook-form';
import { ProblemError } from '@/services/api/errors';
import { describeErrorCode } from '@/services/api/errorText';
import type { SchemaName } from '@/services/api/schemas';
import { createSchemaResolver, type FieldMessages } from './schemaResolver';

export interface SchemaFormOptions<Values extends FieldValues> {
  schemaName: SchemaName;
  defaultValues: DefaultValues<Values>;
  validate?(values: Values): FieldMessages;
  /** Receives valid, trimmed values. A thrown error is shown in the form, which keeps its input. */
  onSubmit(values: Values): Promise<unknown>;
}

export interface SchemaForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit(): Promise<void>;
  /** What the last `onSubmit` threw, or null. */
  submitError: unknown;
}

export function useSchemaForm<Values extends FieldValues>({
  schemaName,
  defaultValues,
  validate,
  onSubmit,
}: SchemaFormOptions<Values>): SchemaForm<Values> {
  const form = useForm<Values>({ defaultValues, resolver: createSchemaResolver(schemaName, validate) });
  const [submitError, setSubmitError] = useState<unknown>(null);
  // A second tap can arrive before the button re-renders as disabled.
  const isSubmitting = useRef(false);

  function isFormField(field: string): field is Path<Values> {
    return field.replace(/\..*/, '') in form.getValues();
  }

  function showError(error: unknown): void {
    const fieldErrors = error instanceof ProblemError ? (error.problem.errors ?? []) : [];
    if (!fieldErrors.some(({ field }) => isFormField(field))) setSubmitError(error);
    fieldErrors.forEach(({ field, code }, index) => {
      if (isFormField(field)) form.setError(field, { message: describeErrorCode(code) }, { shouldFocus: index === 0 });
    });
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
