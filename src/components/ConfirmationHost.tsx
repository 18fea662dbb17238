import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { useNoticeStore } from '@/stores/notice.store';

import { Button } from './Button';
import { Label } from './Label';
import { Theme } from './Theme';
import { TITLE_MAX_SCALE } from './typography';

/** Asks before a deletion. The system's alert would be a bright box at night. */
export function ConfirmationHost(): ReactElement | null {
  const confirmation = useNoticeStore((state) => state.confirmation);
  if (!confirmation) return null;
  const { title, message, answer } = confirmation;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => answer(false)}
    >
      <Theme>
        <View className="flex-1 items-center justify-center bg-well/80 p-4">
          <View
            testID="confirmation"
            className="max-h-full w-full max-w-[360px] gap-4 rounded-panel border border-line bg-panel p-4"
          >
            <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="gap-2">
              <Label role="heading" variant="title" maxScale={TITLE_MAX_SCALE}>
                {title}
              </Label>
              <Label tone="muted">{message}</Label>
            </ScrollView>
            <View className="flex-row flex-wrap gap-2">
              <Button
                label="Cancel"
                variant="secondary"
                className="grow"
                onPress={() => answer(false)}
              />
              <Button
                label="Delete"
                variant="danger"
                className="grow"
                onPress={() => answer(true)}
              />
            </View>
          </View>
        </View>
      </Theme>
    </Modal>
  );
}
