import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { NearbyFilter } from '../../services/stores';
import { CATEGORY_NAMES, spacing } from '../../themes';
import { Chip } from '../ui';

interface NearbyFiltersProps {
  filter: NearbyFilter;
  onChange: (filter: NearbyFilter) => void;
}

export function NearbyFilters({ filter, onChange }: NearbyFiltersProps) {
  const { t } = useTranslation(['nearby', 'common']);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <Chip
        icon="clock-outline"
        label={t('filter.openNow')}
        isSelected={filter.isOpenOnly}
        onPress={() => onChange({ ...filter, isOpenOnly: !filter.isOpenOnly })}
      />
      <View role="radiogroup" aria-label={t('filter.category')} style={styles.categories}>
        {[undefined, ...CATEGORY_NAMES].map((category, index) => (
          <Chip
            key={category ?? 'all'}
            role="radio"
            label={category ? t(`common:categories.${category}`) : t('common:all')}
            isSelected={category === filter.category}
            isLowered={index % 2 === 0}
            onPress={() => onChange({ ...filter, category })}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  content: { paddingHorizontal: spacing.screen, gap: spacing.sm },
  categories: { flexDirection: 'row', gap: 2 },
});
