// On iOS a Modal is a presented view controller, and React Native doesn't check that UIKit obeyed.
// UIKit presents nothing during a transition, and asked to dismiss a controller that presents
// another, it dismisses only that other one. What is left over swallows every touch. So there,
// one Modal holds all the layers, and it comes and goes without a transition.
import { createContext, useContext, useId, useLayoutEffect, useState } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

const SetLayersContext = createContext(null);

function LayerHost({ children }) {
  const [layers, setLayers] = useState({});
  return (
    <SetLayersContext value={setLayers}>
      {/* Flattened, a zIndex in here would lift its view above the later layers. */}
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
      {Object.entries(layers).map(([id, content]) => (
        <View key={id} aria-modal style={StyleSheet.absoluteFill}>
          {content}
        </View>
      ))}
    </SetLayersContext>
  );
}

function Layer({ setLayers, children }) {
  const id = useId();
  useLayoutEffect(() => {
    setLayers((layers) => ({ ...layers, [id]: children }));
  }, [setLayers, id, children]);
  useLayoutEffect(() => () => setLayers(({ [id]: _closed, ...others }) => others), [setLayers, id]);
  return null;
}

/** Covers the whole window while it is mounted. Use it in place of Modal: it is safe to nest. */
export function Overlay({ label, onClose, children }) {
  const setLayers = useContext(SetLayersContext);
  if (setLayers) return <Layer setLayers={setLayers}>{children}</Layer>;

  const isIos = Platform.OS === 'ios';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isIos ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      {isIos ? <LayerHost>{children}</LayerHost> : children}
    </Modal>
  );
}
