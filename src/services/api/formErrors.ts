import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { getErrorMessage, getFieldErrorMessage, isApiError } from './errors';

/**
 * Shows a failed submission on `form`. Each server field error goes beside its field; `fieldNames` maps server
 * names that differ from the form's. Anything that has no field becomes `formState.errors.root.message`.
 */
export function setFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  fieldNames: Record<string, Path<Values>> = {},
): void {
  const fieldProblems = isApiError(error) ? (error.problem.errors ?? []) : [];
  const values = form.getValues();
  let hasUnmappedError = fieldProblems.length === 0;

  for (const { field, code, limit } of fieldProblems) {
    const name = fieldNames[field] ?? (field as Path<Values>);
    if (field in fieldNames || get(values, name) !== undefined) {
      form.setError(name, { type: code, message: getFieldErrorMessage(code, limit) });
    } else {
      hasUnmappedError = true;
    }
  }
  if (hasUnmappedError) form.setError('root', { message: getErrorMessage(error) });
}
