import { type ComponentType, lazy, Suspense } from 'react';

/** On the web these are files of their own, fetched when they are first shown. */
function onDemand<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  const Loaded = lazy(async () => ({ default: await load() }));
  return function OnDemand(props: Props) {
    return (
      <Suspense>
        <Loaded {...props} />
      </Suspense>
    );
  };
}

export const DevicesScreen = onDemand(async () => (await import('./DevicesScreen')).DevicesScreen);
export const InviteSheet = onDemand(async () => (await import('./InviteSheet')).InviteSheet);
