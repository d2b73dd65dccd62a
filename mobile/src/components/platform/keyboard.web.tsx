import type { ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

// A browser scrolls to the focused field by itself.
export { ScrollView as FormScrollView } from 'react-native';

const useCoveredHeight = create(() => 0);

function measure(this: VisualViewport): void {
  const covered = document.documentElement.clientHeight - this.height - this.offsetTop;
  // Zooming in shrinks the visible part too.
  useCoveredHeight.setState(this.scale === 1 ? Math.max(0, Math.round(covered)) : 0);
}

visualViewport?.addEventListener('resize', measure);
visualViewport?.addEventListener('scroll', measure);

/** Fills its parent, less the keyboard. Other browsers shrink the page for it, but Safari lays it over the page. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  const paddingBottom = useCoveredHeight();
  return (
    <View pointerEvents="box-none" style={{ flex: 1, paddingBottom }}>
      {children}
    </View>
  );
}
