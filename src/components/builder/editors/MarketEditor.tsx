import { useTranslation } from 'react-i18next';
import { NumberField } from '../fields/NumberField';
import { FormatNote } from './FormatNote';

export function MarketEditor() {
  const { t } = useTranslation('builder');
  return (
    <>
      <FormatNote format="market" />
      <NumberField name="market.itemCount" label={t('market.itemCount')} hint={t('market.itemCountHint')} />
    </>
  );
}
