import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { getErrorMessage, isApiError } from '../../services/api';
import type { ExtractionState } from '../../services/menuImport';
import { normalizeInput } from '../../utils/text';
import { Banner, Button, FormTextField, Screen, Select } from '../ui';
import { FailurePanel } from './FailurePanel';
import { PdfField } from './PdfField';
import { PhotoField } from './PhotoField';
import { SourceKindPicker } from './SourceKindPicker';
import type { SourceValues } from './sourceValues';
import { StepHeader } from './StepHeader';

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));
const WEB_ADDRESS_PATTERN = /^(https?:\/\/)?[^\s/:.]+\.[^\s/]+(\/.*)?$/i;

interface SourceStepProps {
  form: UseFormReturn<SourceValues>;
  state: ExtractionState;
  onSubmit: (values: SourceValues) => void;
  onAddManually: () => void;
  onClose: () => void;
}

export function SourceStep({ form, state, onSubmit, onAddManually, onClose }: SourceStepProps) {
  const { t } = useTranslation(['menuImport', 'common']);
  const { control } = form;
  const isOnline = useIsOnline();
  const kind = useWatch({ control, name: 'kind' });
  const submitForm = form.handleSubmit((values) => onSubmit(values));

  function getFailureCause(): string | null {
    if (state.phase === 'failed') return t(`failures.${state.failureCode}`);
    if (state.phase !== 'requestFailed') return null;
    return isApiError(state.error, 'validation_failed') ? t('url.invalid') : getErrorMessage(state.error);
  }

  const failureCause = getFailureCause();
  return (
    <Screen
      header={<StepHeader step="source" onClose={onClose} />}
      footer={<Button icon="auto-fix" label={t('source.submit')} disabled={!isOnline} onPress={submitForm} />}
    >
      {!isOnline && <Banner icon="wifi-off" color="warning" message={t('common:errors.offline')} />}
      {failureCause && <FailurePanel cause={failureCause} onAddManually={onAddManually} />}
      <SourceKindPicker value={kind} onChange={(newKind) => form.setValue('kind', newKind)} />
      {kind === 'photos' && <PhotoField control={control} />}
      {kind === 'pdf' && <PdfField control={control} />}
      {kind === 'url' && (
        <FormTextField
          control={control}
          name="url"
          rules={{ validate: (url) => WEB_ADDRESS_PATTERN.test(normalizeInput(url)) || t('url.invalid') }}
          label={t('url.label')}
          hint={t('url.hint')}
          placeholder="example.com/menu"
          icon="link-variant"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      )}
      <Controller
        control={control}
        name="language"
        render={({ field }) => (
          <Select
            label={t('source.language')}
            options={LANGUAGE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Screen>
  );
}
