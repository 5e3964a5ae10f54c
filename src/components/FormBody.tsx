import {
  createContext,
  useCallback,
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { SPACING } from '../theme';
import { ScreenBody } from './Screen';

const ScrollToViewContext = createContext<(view: View) => void>(() => {
  throw new Error('FieldAnchor requires a FormBody');
});

/** A ScreenBody that can scroll to a FieldAnchor. */
export function FormBody({ children }: { children: ReactNode }): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (content.current) {
      view.measureLayout(content.current, (_x, y) => scrollView.current?.scrollTo({ y }));
    }
  }, []);

  return (
    <ScreenBody ref={scrollView}>
      <View ref={content} collapsable={false} style={styles.fields}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScreenBody>
  );
}

export interface FieldAnchorHandle {
  focus(): void;
}

/** Wraps a field that has no text input. Given the field's ref, the form scrolls to it when it is the first invalid one. */
export function FieldAnchor({ ref, children }: { ref: Ref<FieldAnchorHandle>; children: ReactNode }): ReactElement {
  const scrollToView = useContext(ScrollToViewContext);
  const view = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      if (view.current) {
        scrollToView(view.current);
      }
    },
  }));

  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.lg } });
