import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentFlow } from '../../components/moments/MomentFlow';
import { MomentPlaceholder } from '../../components/moments/MomentPlaceholder';
import { MomentResult } from '../../components/result/MomentResult';
import { Button } from '../../components/ui';
import { useAppMode } from '../../context/AppModeContext';
import type { RootNavigation, ScreenProps } from '../../navigation/types';
import { useOffer, type Offer } from '../../services/offers';
import {
  getInterruptedPlay,
  resumePlay,
  startPlay,
  stopReopeningPlay,
  type Outcome,
} from '../../services/plays';

function PlayResult({
  offer,
  outcome,
  navigation,
}: {
  offer: Offer;
  outcome: Outcome;
  navigation: RootNavigation;
}) {
  const { t } = useTranslation('moments');
  const { mode } = useAppMode();
  const { coupon } = outcome;
  useEffect(stopReopeningPlay, []);

  // A link or a table's QR code can lead to a play in Partner mode, which has no buyer tabs.
  function returnHome(screen: 'Feed' | 'Wallet') {
    if (mode === 'buyer') navigation.popTo('BuyerTabs', { screen });
    else navigation.popToTop();
  }

  function showCoupon(couponId: string) {
    returnHome('Wallet');
    navigation.navigate('Coupon', { couponId });
  }

  const actions = (
    <>
      {coupon && (
        <Button icon="qrcode" label={t('result.showCoupon')} onPress={() => showCoupon(coupon.id)} />
      )}
      <Button
        variant={coupon ? 'secondary' : 'primary'}
        label={t('result.backToOffers')}
        onPress={() => returnHome('Feed')}
      />
    </>
  );
  return <MomentResult offer={offer} outcome={outcome} actions={actions} />;
}

export function MomentScreen({ route, navigation }: ScreenProps<'Moment'>) {
  const { campaignId } = route.params;
  const queryClient = useQueryClient();
  const query = useOffer(campaignId);
  const [interruptedPlay] = useState(getInterruptedPlay);
  const playId = interruptedPlay?.campaignId === campaignId ? interruptedPlay.playId : undefined;
  // The cleanup runs when the buyer leaves, and not when the system closes the app.
  useEffect(() => stopReopeningPlay, []);

  const offer = query.data;
  if (!offer) return <MomentPlaceholder query={query} />;
  return (
    <MomentFlow
      offer={offer}
      isResuming={playId !== undefined}
      startRound={() => (playId ? resumePlay(queryClient, playId) : startPlay(queryClient, campaignId))}
      renderResult={(outcome) => <PlayResult offer={offer} outcome={outcome} navigation={navigation} />}
    />
  );
}
