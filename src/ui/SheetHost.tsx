import { Fragment, useCallback, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { requiredContext } from './requiredContext';

const [LayerContext, useSetLayer] =
  requiredContext<(id: string, layer: ReactNode) => void>('SheetHost');

/**
 * Draws sheets above the navigator, tab bar included. React Native's Modal is a window of its own
 * and would hide the toasts.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const setLayer = useCallback((id: string, layer: ReactNode) => {
    setLayers((before) => {
      const after = new Map(before);
      if (layer === null) after.delete(id);
      else after.set(id, layer);
      return after;
    });
  }, []);

  return (
    <LayerContext value={setLayer}>
      <View aria-hidden={layers.size > 0} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
      {Array.from(layers, ([id, layer]) => (
        <Fragment key={id}>{layer}</Fragment>
      ))}
    </LayerContext>
  );
}

/** Its children are drawn by the host, so they see the app's contexts but not their screen's. */
export function SheetLayer({ children }: { children: ReactNode }) {
  const id = useId();
  const setLayer = useSetLayer();
  useLayoutEffect(() => setLayer(id, children), [setLayer, id, children]);
  useLayoutEffect(() => () => setLayer(id, null), [setLayer, id]);
  return null;
}
