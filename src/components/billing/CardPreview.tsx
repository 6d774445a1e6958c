import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import type { CardFormValues } from '../../utils/cards';
import { AppText, Icon, Shape } from '../ui';

const NUMBER_PLACEHOLDER = '•••• •••• •••• ••••';

/** A drawn card that repeats the typed number and expiry. */
export function CardPreview({ control }: { control: Control<CardFormValues> }) {
  const { t } = useTranslation('billing');
  const [number, expiry] = useWatch({ control, name: ['number', 'expiry'] });
  return (
    <Shape aria-hidden kind="cut" fill="primary" shadow="secondary" style={styles.card}>
      <View style={styles.row}>
        <Icon name="integrated-circuit-chip" size={40} color="textOnAccent" />
        <AppText variant="heading" color="textOnAccent">
          {expiry || t('card.expiryPlaceholder')}
        </AppText>
      </View>
      <AppText variant="numeral" size={34} color="textOnAccent" align="center" shrinksToFit>
        {number + NUMBER_PLACEHOLDER.slice(number.length)}
      </AppText>
    </Shape>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.screen, marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
