import { getFieldErrorMessage } from '../../services/api';
import { normalizeInput } from '../../utils/text';

export function createRequiredTextRules(maxLength: number) {
  return {
    validate: (text: string) => normalizeInput(text) !== '' || getFieldErrorMessage('required'),
    maxLength: { value: maxLength, message: getFieldErrorMessage('too_long', maxLength) },
  };
}
