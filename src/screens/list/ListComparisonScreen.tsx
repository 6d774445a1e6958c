import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';
import { BasketPanel } from '../../components/deals/BasketPanel';
import { NoDeals } from '../../components/deals/NoDeals';
import { PlanCard } from '../../components/deals/PlanCard';
import {
  AppText,
  Button,
  InfoLine,
  PagedList,
  Panel,
  QueryBoundary,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonRows,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useListComparison, type PurchasePlan } from '../../services/deals';
import { useListActions } from '../../services/list';
import { spacing } from '../../themes';
import { formatMoney } from '../../utils/money';

const PLAN_KINDS = [
  { kind: 'singleStore', icon: 'store' },
  { kind: 'perItem', icon: 'map-marker-path' },
] as const;

type PlanKind = (typeof PLAN_KINDS)[number]['kind'];

/** The totals are comparable only when both plans buy the same entries. */
function PlanDifference({ singleStore, perItem }: Record<PlanKind, PurchasePlan>) {
  const { t } = useTranslation('deals');
  if (singleStore.missingItems.length !== perItem.missingItems.length) {
    return <InfoLine icon="information" color="warning" text={t('comparison.incomplete')} />;
  }
  const amountMinor = singleStore.total.amountMinor - perItem.total.amountMinor;
  const amount = formatMoney({ ...perItem.total, amountMinor });
  const text = amountMinor > 0 ? t('comparison.splitSaves', { amount }) : t('comparison.oneStoreIsEnough');
  return <InfoLine icon="piggy-bank" color="success" text={text} />;
}

function MissingItems({ plan, kind }: { plan: PurchasePlan; kind: PlanKind }) {
  const { t } = useTranslation('deals');
  if (plan.missingItems.length === 0) return null;
  return (
    <Panel accent="warning">
      <AppText role="heading" variant="heading" color="warning">
        {t(`comparison.missing.${kind}`)}
      </AppText>
      <AppText size={14}>{plan.missingItems.map((item) => item.name).join(' · ')}</AppText>
    </Panel>
  );
}

export function ListComparisonScreen({ navigation }: ScreenProps<'ListComparison'>) {
  const { t } = useTranslation('deals');
  const query = useListComparison();
  const { switchProducts } = useListActions();
  const [selectedKind, setSelectedKind] = useState<PlanKind>('singleStore');
  const selectedPlan = query.data?.plans?.[selectedKind];

  function applyPlan(plan: PurchasePlan) {
    switchProducts(plan.baskets.flatMap((basket) => basket.lines));
    toast.success(t('comparison.applied'));
    navigation.goBack();
  }

  const skeleton = (
    <>
      <Skeleton height={190} />
      <SkeletonRows count={2} height={130} />
    </>
  );

  return (
    <Screen
      layout="list"
      header={<ScreenHeader title={t('comparison.title')} onBack={navigation.goBack} />}
      footer={
        selectedPlan && <Button label={t('comparison.apply')} onPress={() => applyPlan(selectedPlan)} />
      }
    >
      <QueryBoundary query={query} skeleton={skeleton}>
        {({ plans }) =>
          plans ? (
            <PagedList
              query={query}
              items={plans[selectedKind].baskets}
              getKey={(basket) => basket.lines[0]?.product.storeId ?? ''}
              renderItem={(basket) => <BasketPanel basket={basket} />}
              header={
                <>
                  <View role="radiogroup" aria-label={t('comparison.title')} style={styles.plans}>
                    {PLAN_KINDS.map(({ kind, icon }) => (
                      <PlanCard
                        key={kind}
                        title={t(`comparison.${kind}`)}
                        icon={icon}
                        plan={plans[kind]}
                        isSelected={kind === selectedKind}
                        onSelect={() => setSelectedKind(kind)}
                      />
                    ))}
                  </View>
                  <PlanDifference {...plans} />
                </>
              }
              footer={<MissingItems plan={plans[selectedKind]} kind={selectedKind} />}
            />
          ) : (
            <NoDeals />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  plans: { flexDirection: 'row', gap: spacing.lg, marginBottom: spacing.sm },
});
