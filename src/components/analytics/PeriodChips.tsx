import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../ui';

export const DEFAULT_DAY_COUNT = 14;
const DAY_COUNTS = [7, 14, 30, 90] as const;

export function PeriodChips({ value, onChange }: { value: number; onChange: (dayCount: number) => void }) {
  const { t } = useTranslation('analytics');
  const options = DAY_COUNTS.map((dayCount) => ({ value: dayCount, label: t(`periods.${dayCount}`) }));
  return <ChipGroup<number> label={t('period')} options={options} value={value} onChange={onChange} />;
}
