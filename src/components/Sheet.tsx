import { Portal, PortalHost, PortalProvider } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

const HOST_NAME = 'sheets';

const SheetCountContext = createContext(0);
const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setOpenSheetCount}>
      <SheetCountContext value={openSheetCount}>
        <PortalProvider shouldAddRootHost={false}>{children}</PortalProvider>
      </SheetCountContext>
    </SetSheetCountContext>
  );
}

/** Draws the open sheets above its children, and meanwhile hides the children from screen readers. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const openSheetCount = useContext(SheetCountContext);
  return (
    <>
      <View style={styles.content} collapsable={false} aria-hidden={openSheetCount > 0}>
        {children}
      </View>
      <PortalHost name={HOST_NAME} />
    </>
  );
}

function OpenSheet(panelProps: SheetPanelProps): ReactElement {
  const setOpenSheetCount = useContext(SetSheetCountContext);
  const panelKey = useId();
  // Undefined for a confirmation, which belongs to no screen.
  const navigation = useContext(NavigationContext);
  const { onClose } = panelProps;

  // A toast can open another screen, which the sheet would otherwise cover.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  useEffect(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [setOpenSheetCount]);

  return (
    <Portal hostName={HOST_NAME}>
      <SheetPanel key={panelKey} {...panelProps} />
    </Portal>
  );
}

/**
 * A modal bottom sheet. It is not a native Modal, because iOS cannot present a picker or another sheet while one closes.
 * Its children render one commit after their owner, so a text input's state must live in a component inside the sheet.
 */
export function Sheet({ isOpen, ...panelProps }: SheetPanelProps & { isOpen: boolean }): ReactElement | null {
  return isOpen ? <OpenSheet {...panelProps} /> : null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
