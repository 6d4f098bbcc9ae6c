import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onPress` in place of navigating back, when Android's back button is pressed on this screen. */
export function useBackButton(onPress: () => void): void {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
