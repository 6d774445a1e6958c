import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../i18n/languages';
import { spacing } from '../../themes';
import { AppText, Shape, Touchable } from '../ui';

interface LanguageGridProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageGrid({ value, onChange }: LanguageGridProps) {
  const { t } = useTranslation('onboarding');
  return (
    <View role="radiogroup" aria-label={t('language.title')} style={styles.grid}>
      {LANGUAGES.map((language) => {
        const isSelected = language === value;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={isSelected}
            aria-label={LANGUAGE_NAMES[language]}
            onPress={() => onChange(language)}
            style={styles.cell}
          >
            <Shape
              fill={isSelected ? 'text' : 'surface'}
              shadow={isSelected ? 'secondary' : undefined}
              style={styles.option}
            >
              <AppText variant="heading" size={21} color={isSelected ? 'textOnAccent' : 'text'}>
                {LANGUAGE_NAMES[language]}
              </AppText>
            </Shape>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.sm },
  cell: { minWidth: '33%' },
  option: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
