import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSearchArea } from '../../context/SearchAreaContext';
import type { RootNavigation } from '../../navigation/types';
import { EmptyState } from '../ui';

/** Without an area there was nowhere to search, so the next step is to choose one. */
export function NoDeals() {
  const { t } = useTranslation('deals');
  const navigation = useNavigation<RootNavigation>();
  const state = useSearchArea().area ? 'empty' : 'noArea';
  return (
    <EmptyState
      icon={state === 'empty' ? 'tag-search' : 'map-marker-question'}
      title={t(`${state}.title`)}
      message={t(`${state}.message`)}
      action={{
        label: t(`${state}.action`),
        icon: 'map-marker',
        onPress: () => navigation.navigate('CitySearch'),
      }}
    />
  );
}
