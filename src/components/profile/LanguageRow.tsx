import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { useUpdateProfile } from '../../services/account';
import { getErrorMessage } from '../../services/api';
import { ListRow, SelectDialog, Spinner } from '../ui';

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

/** The language is saved on the account, so mail and other devices follow it. */
export function LanguageRow() {
  const { t } = useTranslation('profile');
  const language = useLanguage();
  const updateProfile = useUpdateProfile();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="translate"
        title={t('language')}
        subtitle={LANGUAGE_NAMES[language]}
        trailing={updateProfile.isPending ? <Spinner /> : undefined}
        onPress={() => setIsOpen(true)}
      />
      <SelectDialog
        visible={isOpen}
        label={t('language')}
        options={OPTIONS}
        value={language}
        onClose={() => setIsOpen(false)}
        onChange={(locale) =>
          updateProfile.mutate({ locale }, { onError: (error) => toast.error(getErrorMessage(error)) })
        }
      />
    </>
  );
}
