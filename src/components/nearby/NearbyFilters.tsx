import { useTranslation } from 'react-i18next';
import type { NearbyFilter } from '../../services/stores';
import { CATEGORY_NAMES } from '../../themes';
import { Chip, ChipGroup } from '../ui';

interface NearbyFiltersProps {
  filter: NearbyFilter;
  onChange: (filter: NearbyFilter) => void;
}

export function NearbyFilters({ filter, onChange }: NearbyFiltersProps) {
  const { t } = useTranslation(['nearby', 'common']);
  return (
    <ChipGroup
      label={t('filter.category')}
      options={[
        { value: 'all' as const, label: t('common:all') },
        ...CATEGORY_NAMES.map((value) => ({ value, label: t(`common:categories.${value}`) })),
      ]}
      value={filter.category ?? 'all'}
      onChange={(value) => onChange({ ...filter, category: value === 'all' ? undefined : value })}
      leading={
        <Chip
          icon="clock-outline"
          label={t('filter.openNow')}
          isSelected={filter.isOpenOnly}
          onPress={() => onChange({ ...filter, isOpenOnly: !filter.isOpenOnly })}
        />
      }
    />
  );
}
