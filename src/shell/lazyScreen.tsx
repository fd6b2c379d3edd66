import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import type { Loader } from '@/hooks/navigation';

export type LazyScreen = ComponentType & { preload: () => Promise<unknown> };

/** A screen whose code is loaded when it is first needed. Suspense would hold it back for 300 ms. */
export function lazyScreen(load: Loader): LazyScreen {
  let Loaded: ComponentType | undefined;
  const preload = async (): Promise<unknown> => (Loaded = (await load()).default);

  function Lazy(): ReactNode {
    const [state, setState] = useState<{ Screen?: ComponentType; error?: unknown }>({ Screen: Loaded });
    useEffect(() => {
      if (state.Screen) return;
      preload().then(
        () => setState({ Screen: Loaded }),
        (error: unknown) => setState({ error }),
      );
    }, [state.Screen]);
    if (state.error) throw state.error;
    return state.Screen && <state.Screen />;
  }
  return Object.assign(Lazy, { preload });
}
