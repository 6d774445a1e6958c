import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilderForm } from '../../../hooks/builder/useBuilderForm';
import { formatNumber, parseIntegerInput } from '../../../utils/numbers';
import { NumberField } from '../fields/NumberField';
import { FormatNote } from './FormatNote';

export function TapEditor() {
  const { t } = useTranslation('builder');
  const { control } = useBuilderForm();
  const [tapTarget, durationSec] = useWatch({ control, name: ['tap.tapTarget', 'durationSec'] }).map(
    parseIntegerInput,
  );
  const rate =
    tapTarget && durationSec && formatNumber(tapTarget / durationSec, { maximumFractionDigits: 1 });
  return (
    <>
      <FormatNote format="tap" />
      <NumberField
        name="tap.tapTarget"
        label={t('tap.target')}
        hint={rate ? t('tap.rate', { rate }) : undefined}
      />
    </>
  );
}
