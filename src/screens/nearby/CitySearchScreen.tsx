import { useTranslation } from 'react-i18next';
import { AreaSearch } from '../../components/nearby/AreaSearch';
import { Screen, ScreenHeader } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';

export function CitySearchScreen({ navigation }: ScreenProps<'CitySearch'>) {
  const { t } = useTranslation('nearby');
  return (
    <Screen layout="list" header={<ScreenHeader title={t('city.title')} onClose={navigation.goBack} />}>
      <AreaSearch onSelected={navigation.goBack} />
    </Screen>
  );
}
