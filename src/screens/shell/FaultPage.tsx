import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Scroller } from '@/components/Scroller';
import { Theme } from '@/components/Theme';

import { SystemBars } from './SystemBars';

const MAX_CAUSE_LENGTH = 200;

interface FaultPageProps {
  title: string;
  cause: string;
  action: string;
  onAction: () => void;
}

/** Stands in for the whole app, so it uses neither the router nor the sky. */
export function FaultPage({ title, cause, action, onAction }: FaultPageProps): ReactElement {
  return (
    <Theme>
      <SystemBars />
      <View testID="fault-page" className="flex-1 justify-center bg-page">
        <View className="max-h-full">
          <Scroller>
            <View className="w-full max-w-[640px] self-center px-4 py-12">
              <EmptyState
                icon="alert-outline"
                title={title}
                message={`Your saved data is untouched. The cause: ${cause.slice(0, MAX_CAUSE_LENGTH)}`}
              >
                <Button label={action} onPress={onAction} />
              </EmptyState>
            </View>
          </Scroller>
        </View>
      </View>
    </Theme>
  );
}
