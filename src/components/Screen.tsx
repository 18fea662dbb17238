import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useViewStore } from '@/stores/view.store';

import { IconButton } from './IconButton';
import { Label } from './Label';
import { goBack } from './navigation';
import { Scroller } from './Scroller';
import { ToastHost } from './ToastHost';
import { TITLE_MAX_SCALE } from './typography';
import { useHardwareBack } from './use-hardware-back';

interface ScreenProps {
  title: string;
  onBack?: () => void;
  /** A field that stays in the title's place, and the text that the page answers. */
  search?: { field: ReactNode; query: string };
  /** A long list that scrolls by itself, shown in place of the children. */
  list?: ReactNode;
  children: ReactNode;
}

/** A scrolling page that hides the sky, which rests meanwhile. */
export function Screen({
  title,
  onBack = goBack,
  search,
  list,
  children,
}: ScreenProps): ReactElement {
  useHardwareBack(onBack);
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
            {search ? (
              <View accessibilityRole="search" aria-label={title} className="flex-1 pr-3">
                {search.field}
              </View>
            ) : (
              <Label role="heading" variant="title" maxScale={TITLE_MAX_SCALE} className="flex-1">
                {title}
              </Label>
            )}
          </View>
          {list ?? (
            <Scroller query={search?.query}>
              <View className="w-full max-w-[640px] gap-4 self-center px-4 pb-6 pt-2">
                {children}
              </View>
            </Scroller>
          )}
          <View className="px-4">
            <ToastHost />
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </View>
  );
}
