import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useViewStore } from '@/stores/view.store';

import { IconButton } from './IconButton';
import { Label } from './Label';
import { goBack } from './navigation';
import { Scroller } from './Scroller';
import { ToastHost } from './ToastHost';

interface ScreenProps {
  title: string;
  onBack?: () => void;
  children: ReactNode;
}

/** A scrolling page that hides the sky, which rests meanwhile. */
export function Screen({ title, onBack = goBack, children }: ScreenProps): ReactElement {
  useEffect(() => {
    useViewStore.setState({ covered: true });
    return () => useViewStore.setState({ covered: false });
  }, []);

  return (
    <View className="absolute inset-0 bg-page">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <SafeAreaView style={{ flex: 1 }}>
          <View className="w-full max-w-[640px] flex-row items-center gap-1 self-center px-1 py-1.5">
            <IconButton icon="arrow-left" label="Back" onPress={onBack} />
            <Label role="heading" variant="title" className="flex-1">
              {title}
            </Label>
          </View>
          <Scroller>
            <View className="w-full max-w-[640px] gap-4 self-center px-4 pb-6 pt-2">
              {children}
            </View>
          </Scroller>
          <View className="px-4">
            <ToastHost />
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </View>
  );
}
