import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBuilderForm, useFormPricing } from '../../../hooks/builder/useBuilderForm';
import { spacing } from '../../../themes';
import { getCurrencySymbol } from '../../../utils/money';
import { ChipGroup, FormTextField, SectionLabel } from '../../ui';
import { ItemField } from '../fields/ItemField';
import { NumberField } from '../fields/NumberField';
import { OddsField } from '../fields/OddsField';
import { EndDateField, StartDateField } from '../fields/ScheduleFields';
import { StoresField } from '../fields/StoresField';

const REWARD_TYPES = [
  { value: 'percent', icon: 'percent' },
  { value: 'amount', icon: 'cash' },
  { value: 'freeItem', icon: 'gift' },
  { value: 'perk', icon: 'star' },
] as const;

export function RewardStep() {
  const { t } = useTranslation('builder');
  const { control, clearErrors } = useBuilderForm();
  const { field: rewardType } = useController({ control, name: 'reward.type' });
  const currencySymbol = getCurrencySymbol(useFormPricing().currency);
  return (
    <>
      <SectionLabel title={t('steps.reward')} />
      <ChipGroup
        wraps
        label={t('steps.reward')}
        options={REWARD_TYPES.map((option) => ({ ...option, label: t(`reward.types.${option.value}`) }))}
        value={rewardType.value}
        onChange={(type) => {
          rewardType.onChange(type);
          clearErrors('reward');
        }}
      />
      {rewardType.value === 'percent' && (
        <NumberField name="reward.percent" label={t('reward.discount')} suffix="%" isDecimal />
      )}
      {rewardType.value === 'amount' && (
        <NumberField name="reward.amount" label={t('reward.discount')} suffix={currencySymbol} isDecimal />
      )}
      {rewardType.value === 'perk' && (
        <FormTextField
          control={control}
          name="reward.description"
          label={t('reward.perk')}
          placeholder={t('reward.perkExample')}
          maxLength={120}
        />
      )}
      <ItemField />
      <NumberField
        name="reward.minimumSpend"
        label={t('reward.minimumSpend')}
        suffix={currencySymbol}
        isDecimal
      />

      <SectionLabel title={t('coupons.title')} />
      <View style={styles.pair}>
        <NumberField name="stockTotal" label={t('coupons.stock')} style={styles.half} />
        <NumberField name="couponValidDays" label={t('coupons.validDays')} style={styles.half} />
      </View>
      <OddsField />

      <SectionLabel title={t('schedule.title')} />
      <StartDateField />
      <EndDateField />
      <StoresField />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
});
