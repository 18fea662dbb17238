import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's Back while there is an action. The action that came last is the one to run. */
export function useHardwareBack(action: (() => void) | undefined): void {
  const wanted = action !== undefined;
  const onPress = useEffectEvent(() => {
    action?.();
    return true;
  });
  useEffect(() => {
    if (!wanted) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => onPress());
    return () => subscription.remove();
  }, [wanted]);
}
