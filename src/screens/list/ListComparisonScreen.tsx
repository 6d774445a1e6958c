import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
import { useApplyOffers } from '../../hooks/useApplyOffers';
import type { ScreenProps } from '../../navigation/types';
import { useListComparison, type PurchasePlan } from '../../services/deals';
import { spacing } from '../../themes';
import { joinDetails } from '../../utils/details';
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
  return <InfoLine icon="cash-check" color="success" text={text} />;
}

function MissingItems({ plan, kind }: { plan: PurchasePlan; kind: PlanKind }) {
  const { t } = useTranslation('deals');
  if (plan.missingItems.length === 0) return null;
  return (
    <Panel accent="warning">
      <AppText role="heading" variant="heading" color="warning">
        {t(`comparison.missing.${kind}`)}
      </AppText>
      <AppText size={14}>{joinDetails(plan.missingItems.map((item) => item.name))}</AppText>
    </Panel>
  );
}

function ComparisonSkeleton() {
  return (
    <>
      <View style={styles.plans}>
        {PLAN_KINDS.map(({ kind }) => (
          <Panel key={kind} style={styles.planSkeleton}>
            <Skeleton width={28} height={26} />
            <Skeleton width="70%" height={18} />
            <Skeleton height={40} />
            <Skeleton width="55%" />
          </Panel>
        ))}
      </View>
      <SkeletonRows count={2} height={130} />
    </>
  );
}

export function ListComparisonScreen({ navigation }: ScreenProps<'ListComparison'>) {
  const { t } = useTranslation('deals');
  const query = useListComparison();
  const applyOffers = useApplyOffers();
  const [selectedKind, setSelectedKind] = useState<PlanKind>('singleStore');
  const selectedPlan = query.data?.plans?.[selectedKind];

  return (
    <Screen
      layout="list"
      header={<ScreenHeader title={t('comparison.title')} onBack={navigation.goBack} />}
      footer={
        selectedPlan && (
          <Button
            label={t('comparison.apply')}
            onPress={() => applyOffers(selectedPlan.baskets.flatMap((basket) => basket.lines))}
          />
        )
      }
    >
      <QueryBoundary query={query} skeleton={<ComparisonSkeleton />}>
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
  planSkeleton: { flex: 1, gap: spacing.lg },
});
