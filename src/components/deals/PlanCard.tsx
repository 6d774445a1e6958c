import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import type { PurchasePlan } from '../../services/deals';
import { spacing, type IconName } from '../../themes';
import { AppText, Icon, Panel, ProgressBar, Touchable } from '../ui';
import { Price } from './Price';

interface PlanCardProps {
  title: string;
  icon: IconName;
  plan: PurchasePlan;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({ title, icon, plan, isSelected, onSelect }: PlanCardProps) {
  const { t } = useTranslation('deals');
  const priceSize = useIsNarrowWidth() ? 30 : 40;
  const foundCount = plan.baskets.flatMap((basket) => basket.lines).length;
  const entryCount = foundCount + plan.missingItems.length;
  const coverageColor = foundCount === entryCount ? 'success' : 'warning';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      pressedScale={0.98}
      style={styles.fill}
    >
      <Panel shadow={isSelected ? 'primary' : undefined} style={styles.panel}>
        <View style={styles.icons}>
          <Icon name={icon} size={26} color={isSelected ? 'primary' : 'textMuted'} />
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'primary' : 'outline'}
          />
        </View>
        <AppText variant="heading" size={20} style={styles.title}>
          {title}
        </AppText>
        <Price money={plan.total} size={priceSize} color={isSelected ? 'primary' : 'text'} />
        <AppText variant="label" color="textMuted">
          {t('storeCount', { count: plan.baskets.length })}
        </AppText>
        <ProgressBar value={foundCount / entryCount} color={coverageColor} />
        <AppText variant="label" color={coverageColor}>
          {t('comparison.coverage', { foundCount, entryCount })}
        </AppText>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flexGrow: 1, paddingHorizontal: spacing.md },
  icons: { flexDirection: 'row', justifyContent: 'space-between' },
  title: { flexGrow: 1 },
});
