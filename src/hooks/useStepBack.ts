import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** In a flow of steps, Android's back button goes back a step before it leaves the screen. */
export function useStepBack(canStepBack: boolean, stepBack: () => unknown): void {
  const isActive = useIsFocused() && canStepBack && Platform.OS === 'android';
  const onBack = useEffectEvent(stepBack);
  useEffect(() => {
    if (!isActive) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [isActive]);
}
