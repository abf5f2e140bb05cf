import { Modal } from 'react-native';
import type * as native from './layers';

/** In a browser a `Modal` is a portal into the page's body that holds the focus, so the body is the host. */
export const Layer: typeof native.Layer = ({ title, hidden, onClose, children }) => (
  <Modal transparent visible={!hidden} aria-label={title} onRequestClose={onClose}>
    {children}
  </Modal>
);

export const LayerHost: typeof native.LayerHost = ({ children }) => children;
