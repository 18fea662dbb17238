import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Theme } from '@/components/Theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Theme>
      <ScrollView
        showsVerticalScrollIndicator={false}
        className="bg-page"
        contentContainerClassName="grow justify-center p-8"
      >
        <EmptyState
          icon="alert-outline"
          title="Something went wrong"
          message={`Your saved data is untouched. The cause was: ${error.message}`}
        >
          <Button label="Try again" onPress={retry} />
        </EmptyState>
      </ScrollView>
    </Theme>
  );
}
