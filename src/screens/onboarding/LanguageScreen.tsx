import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageGrid } from '../../components/onboarding/LanguageGrid';
import { Wordmark } from '../../components/onboarding/Wordmark';
import { AppText, Button, Screen, SectionLabel } from '../../components/ui';
import { SignInFooterContext } from '../../context/SignInFooterContext';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/types';
import { applyLanguage } from '../../services/sessionStore';

export function LanguageScreen({ navigation }: ScreenProps<'Language'>) {
  const { t } = useTranslation(['onboarding', 'common']);
  const language = useLanguage();
  const isCompact = useIsCompactHeight();
  return (
    <Screen footer={<Button label={t('common:continue')} onPress={() => navigation.navigate('SignIn')} />}>
      <Wordmark />
      <AppText variant="title" size={isCompact ? 20 : 26} align="center">
        {t('language.tagline')}
      </AppText>
      {!isCompact && (
        <AppText color="textMuted" align="center">
          {t('language.pitch')}
        </AppText>
      )}
      <SectionLabel title={t('language.title')} />
      <LanguageGrid value={language} onChange={(nextLanguage) => void applyLanguage(nextLanguage)} />
      {use(SignInFooterContext)}
    </Screen>
  );
}
