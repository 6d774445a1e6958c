import type { FieldPathByValue } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';
import { useBuilderForm } from '../../../hooks/builder/useBuilderForm';
import type { CampaignFormValues } from '../../../utils/campaigns/formValues';
import { FormTextField } from '../../ui';

interface NumberFieldProps {
  name: FieldPathByValue<CampaignFormValues, string>;
  label: string;
  suffix?: string;
  hint?: string;
  placeholder?: string;
  isDecimal?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function NumberField({ isDecimal = false, ...fieldProps }: NumberFieldProps) {
  return (
    <FormTextField
      {...fieldProps}
      control={useBuilderForm().control}
      inputMode={isDecimal ? 'decimal' : 'numeric'}
      // Nine digits fit the server's 32-bit integers, so a draft can always be saved.
      maxLength={isDecimal ? 14 : 9}
      selectTextOnFocus
    />
  );
}
