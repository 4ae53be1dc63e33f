import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';

import { Banner } from './Banner';
import { Spinner } from './QueryState';

function NotLoaded(): ReactElement {
  return <Banner tone="warning" text="This could not be loaded. Reload once you are connected." />;
}

/** A component whose code a browser fetches on first use. If it cannot, the screen around it stays. */
export function loadWhenShown<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const Loaded = lazy<ComponentType<Props>>(() => load().catch(() => ({ default: NotLoaded })));
  return function LoadedWhenShown(props: Props): ReactElement {
    return (
      <Suspense fallback={<Spinner />}>
        <Loaded {...props} />
      </Suspense>
    );
  };
}
