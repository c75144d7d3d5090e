import {
  Fragment,
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { requiredContext } from './requiredContext';

const [LayerContext, useSetLayer] =
  requiredContext<(id: string, layer: ReactNode) => void>('SheetHost');

/**
 * Touches are blocked for this long after a sheet opens or closes, so that the second press of a
 * double press cannot activate the control that replaced the first target.
 */
const INPUT_DELAY_MS = 350;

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
  const [debouncedSheetCount, setDebouncedSheetCount] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedSheetCount(sheetCount), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [sheetCount]);
  const inputBlocked = sheetCount !== debouncedSheetCount;

  return (
    <LayerContext value={setLayer}>
      <View aria-hidden={sheetCount > 0} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
      {Array.from(layers, ([id, layer]) => (
        <Fragment key={id}>{layer}</Fragment>
      ))}
      {inputBlocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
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
