import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';
import { EmptyState } from '@/components/shared';
import { Button } from '@/components/ui';

export default function NotFound(): ReactElement {
  return (
    <Screen title="Club Scoreboard">
      <EmptyState icon="explore-off" title="Page not found" message="The link may be mistyped.">
        <Button label="Go to Home" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
