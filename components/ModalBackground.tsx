import {
  createContext,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

export const ModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides children from screen readers while a modal Overlay is open, which Paper does not do. */
export function ModalBackground({ children }: { children: ReactNode }): ReactElement {
  const [modalCount, setModalCount] = useState(0);
  return (
    <ModalCountContext value={setModalCount}>
      {/* A collapsed view would reparent every native screen when aria-hidden changes. */}
      <View aria-hidden={modalCount > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
    </ModalCountContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
