import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseStoreCode } from '../../utils/storeCode';
import { Button, FormTextField } from '../ui';

export function StoreCodeForm({ onSubmit }: { onSubmit: (text: string) => void }) {
  const { t } = useTranslation('catalogue');
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const submitCode = () => void handleSubmit(({ code }) => onSubmit(code))();
  return (
    <>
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
      />
      <Button variant="secondary" label={t('scanner.open')} onPress={submitCode} />
    </>
  );
}
