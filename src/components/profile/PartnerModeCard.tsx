import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppMode } from '../../context/AppModeContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import { usePartner } from '../../services/partner';
import { spacing } from '../../themes';
import { AppText, Icon, Panel } from '../ui';

/** Drawn in the partner palette, so that the colour says where the tap leads. */
export function PartnerModeCard() {
  const { t } = useTranslation('profile');
  const { setMode } = useAppMode();
  const isNarrow = useIsNarrowWidth();
  const partner = usePartner().data;
  const staffBrandName = partner?.stores[0]?.brandName;

  function getDescription() {
    if (partner?.brand) return t('partner.owner', { brand: partner.brand.name });
    return staffBrandName ? t('partner.staff', { brand: staffBrandName }) : t('partner.invitation');
  }

  return (
    <ThemeProvider mode="partner">
      <Panel
        fill="primary"
        shadow="secondary"
        label={t('partner.switch')}
        onPress={() => setMode('partner')}
        style={styles.card}
      >
        <Icon name="storefront" size={isNarrow ? 28 : 36} color="textOnAccent" />
        <View style={styles.text}>
          <AppText variant="heading" size={isNarrow ? 20 : 24} color="textOnAccent">
            {t('partner.switch')}
          </AppText>
          <AppText size={13} color="textOnAccent">
            {getDescription()}
          </AppText>
        </View>
        {!isNarrow && <Icon name="chevron-right" color="textOnAccent" />}
      </Panel>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: spacing.xs },
  text: { flex: 1 },
});
