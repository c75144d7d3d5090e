import { Fragment, useCallback, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { InputBlocker } from './InputBlocker';
import { requiredContext } from './requiredContext';

const [LayerContext, useSetLayer] =
  requiredContext<(id: string, layer: ReactNode) => void>('SheetHost');

/**
 * Renders sheets above the navigator and the tab bar. React Native's Modal uses a separate native
 * window, which would cover the toasts.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const setLayer = useCallback((id: string, layer: ReactNode) => {
    setLayers((previousLayers) => {
      const nextLayers = new Map(previousLayers);
      if (layer === null) nextLayers.delete(id);
      else nextLayers.set(id, layer);
      return nextLayers;
    });
  }, []);

  const sheetCount = layers.size;

  return (
    <LayerContext value={setLayer}>
      <View aria-hidden={sheetCount > 0} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
      {Array.from(layers, ([id, layer]) => (
        <Fragment key={id}>{layer}</Fragment>
      ))}
      <InputBlocker contentKey={sheetCount} />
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
