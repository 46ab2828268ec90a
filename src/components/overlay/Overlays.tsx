import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';

import { DialogHost } from './DialogHost';
import { ToastHost } from './Toast';

const useLayers = create<{ layers: string[] }>(() => ({ layers: [] }));

/**
 * Dialogs and toasts. The root and every open sheet have one, and only the latest draws:
 * a sheet covers the root, and iOS presents a modal only from the one on top.
 */
export function Overlays(): ReactElement | null {
  const id = useId();
  const onTop = useLayers(({ layers }) => layers.at(-1) === id);
  const overSheet = useLayers(({ layers }) => layers.length > 1);

  useEffect(() => {
    useLayers.setState(({ layers }) => ({ layers: [...layers, id] }));
    return () => useLayers.setState(({ layers }) => ({ layers: layers.filter((layer) => layer !== id) }));
  }, [id]);

  if (!onTop) return null;
  return (
    <>
      <DialogHost />
      <ToastHost overSheet={overSheet} />
    </>
  );
}
