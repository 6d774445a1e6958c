import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useThemeColor } from '../../context/ThemeContext';
import type { ThemeColor } from '../../themes';

export function Spinner({
  color = 'primary',
  size = 'small',
}: {
  color?: ThemeColor;
  size?: 'small' | 'large';
}) {
  const { t } = useTranslation('ui');
  return <ActivityIndicator aria-label={t('loading')} color={useThemeColor(color)} size={size} />;
}
