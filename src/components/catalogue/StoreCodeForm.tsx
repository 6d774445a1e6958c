import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseStoreCode } from '../../utils/storeCode';
import { FormTextField, IconButton } from '../ui';

interface StoreCodeFormProps {
  defaultCode?: string;
  onSubmit: (text: string) => void;
}

export function StoreCodeForm({ defaultCode = '', onSubmit }: StoreCodeFormProps) {
  const { t } = useTranslation('catalogue');
  const { control, handleSubmit } = useForm({ defaultValues: { code: defaultCode } });
  const submitCode = () => void handleSubmit(({ code }) => onSubmit(code))();
  return (
    <FormTextField
      control={control}
      name="code"
      label={t('scanner.code')}
      hint={t('scanner.codeHint')}
      placeholder="3FA9 0C12 77B4"
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={submitCode}
      rules={{ validate: (code) => parseStoreCode(code) !== null || t('scanner.invalidCode') }}
      trailing={
        <IconButton icon="arrow-right" variant="primary" label={t('scanner.open')} onPress={submitCode} />
      }
    />
  );
}
