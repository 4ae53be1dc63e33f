import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import { Banner } from './Banner';
import { Spinner } from './QueryState';

function Waiting({ failed }: { failed: boolean }): ReactElement {
  if (!failed) return <Spinner />;
  return <Banner tone="warning" text="This could not be loaded. Reload once you are connected." />;
}

/**
 * A component whose code a browser fetches on first use. Until then, or if that fails, `StandIn`
 * shows. React's own `lazy` would keep that up for 300 ms, however soon the code came.
 */
export function loadWhenShown<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  StandIn: ComponentType<NoInfer<Props> & { failed: boolean }> | typeof Waiting = Waiting,
): (props: Props) => ReactElement {
  let fetched: { default: ComponentType<Props> } | undefined;
  return function LoadedWhenShown(props) {
    const [loaded, setLoaded] = useState(fetched);
    const [failed, setFailed] = useState(false);
    useEffect(() => {
      load().then(
        (module) => setLoaded((fetched = module)),
        () => setFailed(true),
      );
    }, []);
    return loaded ? <loaded.default {...props} /> : <StandIn {...props} failed={failed} />;
  };
}
