import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { getInterruptedPlay } from '../services/plays';
import { useIsOnline } from './useIsOnline';

/** Reopens, once per launch, the play that was running when the app was last closed. */
export function useInterruptedPlay(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const playAtLaunch = useRef(getInterruptedPlay());

  useEffect(() => {
    if (!playAtLaunch.current || !isFocused || !isOnline) return;
    const { campaignId } = playAtLaunch.current;
    playAtLaunch.current = undefined;
    navigation.navigate('Moment', { campaignId });
  }, [isFocused, isOnline, navigation]);
}
