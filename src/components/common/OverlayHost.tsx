import { createContext, use, useEffect, useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { createStore, useStore, type StoreApi } from 'zustand';

/** The ids of the open overlays, bottom first. */
type OverlayStack = StoreApi<{ ids: string[] }>;

const OverlayStackContext = createContext<OverlayStack | null>(null);

/**
 * Draws sheets and dialogs above `children`, and hides `children` from screen readers meanwhile.
 * Overlays read React context from here, so app-wide providers must be above this component.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [stack] = useState<OverlayStack>(() => createStore(() => ({ ids: [] as string[] })));
  const isCovered = useStore(stack, ({ ids }) => ids.length > 0);
  return (
    <OverlayStackContext value={stack}>
      <Portal.Host>
        <View aria-hidden={isCovered} collapsable={false} className="flex-1">
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
}

/** Keeps the caller in the overlay stack while `isOpen`, and returns whether it is on top. */
export function useIsTopOverlay(isOpen: boolean) {
  const stack = use(OverlayStackContext);
  if (!stack) throw new Error('useIsTopOverlay requires an OverlayHost ancestor');
  const id = useId();

  useEffect(() => {
    if (!isOpen) return;
    stack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => stack.setState(({ ids }) => ({ ids: ids.filter((otherId) => otherId !== id) }));
  }, [stack, id, isOpen]);

  return useStore(stack, ({ ids }) => ids.at(-1) === id);
}
