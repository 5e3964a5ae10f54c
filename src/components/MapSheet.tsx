import BottomSheet, {
  useBottomSheet,
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { createStyles, MIN_TARGET_SIZE, RADIUS, SHADOWS } from '../theme';

const HANDLE_HEIGHT = 24;

type MapSheetProps = Pick<BottomSheetProps, 'index' | 'snapPoints' | 'topInset' | 'children'>;

// The library's own background and handle are announced in English, and neither can be operated without a drag.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { animatedIndex, expand, collapse } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label={t('common.toggleSheet')}
      hitSlop={(MIN_TARGET_SIZE - HANDLE_HEIGHT) / 2}
      onPress={() => (animatedIndex.get() < 0.5 ? expand() : collapse())}
      style={styles.handle}
    >
      <View style={styles.handleBar} />
    </Pressable>
  );
}

/** A sheet that stays over a map, collapsed or expanded. */
export function MapSheet(sheetProps: MapSheetProps): ReactElement {
  return (
    <BottomSheet
      // An accessible sheet would be one element that hides its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enableDynamicSizing={false}
      animateOnMount={false}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      {...sheetProps}
    />
  );
}

const useStyles = createStyles(colors => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 40, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.fieldBorder },
}));
