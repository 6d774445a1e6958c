import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilderForm } from '../../../hooks/builder/useBuilderForm';
import { parsePercentInput } from '../../../utils/campaigns/createDraft';
import { FORMAT_DEFAULTS } from '../../../utils/campaigns/formats';
import { formatNumber, formatPercent, parseIntegerInput } from '../../../utils/numbers';
import { ChipGroup, InfoLine } from '../../ui';
import { NumberField } from './NumberField';

const PRESET_PERCENTS = [10, 25, 50, 100];

export function OddsField() {
  const { t } = useTranslation('builder');
  const { control, setValue } = useBuilderForm();
  const [format, winPercentText, stockText] = useWatch({
    control,
    name: ['format', 'winPercent', 'stockTotal'],
  });
  const { odds } = FORMAT_DEFAULTS[format];
  if (odds === 'fixed') return <InfoLine icon="trophy" text={t('odds.fixed')} />;

  const winPercent = parsePercentInput(winPercentText);
  const stockTotal = parseIntegerInput(stockText);
  const playCount =
    winPercent && winPercent <= 100 && stockTotal && Math.round((stockTotal * 100) / winPercent);
  const chosenHint = playCount ? t('odds.playEstimate', { plays: formatNumber(playCount) }) : undefined;
  return (
    <>
      <NumberField
        name="winPercent"
        label={t('odds.label')}
        suffix="%"
        isDecimal
        hint={odds === 'chosen' ? chosenHint : t('odds.afterTask')}
      />
      <ChipGroup
        wraps
        label={t('odds.presets')}
        options={PRESET_PERCENTS.map((value) => ({ value, label: formatPercent(value) }))}
        value={winPercent}
        onChange={(percent) => setValue('winPercent', String(percent), { shouldValidate: true })}
      />
    </>
  );
}
