import { Suspense, use, type ComponentProps, type ComponentType, type ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { LoadingState } from '@/components/state/States';

type Parts = typeof import('./deferred-parts');

let parts: Parts | undefined;
let download: Promise<Parts> | undefined;

/** Called right after the first screen too, so that the web app's other screens open at once, and offline. */
export function loadDeferredParts(): Promise<Parts> {
  return (download ??= import('./deferred-parts').then((loaded) => (parts = loaded)));
}

const loadingScreen = (
  <Screen header="none">
    <LoadingState />
  </Screen>
);

/** A component from `deferred-parts.ts`, which the web app's first download leaves out. */
export function deferred<Name extends keyof Parts>(
  name: Name,
  fallback: ReactElement | null = loadingScreen,
): Parts[Name] {
  function Loaded(props: object): ReactElement {
    const Part = (parts ?? use(loadDeferredParts()))[name] as ComponentType<object>;
    return <Part {...props} />;
  }
  function Deferred(props: ComponentProps<typeof Loaded>): ReactElement {
    return (
      <Suspense fallback={fallback}>
        <Loaded {...props} />
      </Suspense>
    );
  }
  return Deferred as Parts[Name];
}
