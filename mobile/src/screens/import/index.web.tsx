import { type ComponentProps, lazy, Suspense } from 'react';

import { Screen } from '@/components';

const Loaded = lazy(async () => ({ default: (await import('./ImportScreen')).ImportScreen }));

/** On the web this screen is a file of its own, which only those who import download. */
export function ImportScreen(props: ComponentProps<typeof Loaded>) {
  return (
    <Suspense fallback={<Screen>{null}</Screen>}>
      <Loaded {...props} />
    </Suspense>
  );
}
