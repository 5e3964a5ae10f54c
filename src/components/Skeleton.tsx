import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADIUS, SPACING, useColors } from '../theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

/** Pulses its blocks together, and tells a screen reader that content is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.group, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({ height, width = '100%', radius = SPACING.sm }: SkeletonBlockProps): ReactElement {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: useColors().border }} />;
}

/** The shape of a list whose cards have a picture and two lines. */
export function RowListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={56} height={56} radius={RADIUS.control} />
            <Column isFlexible gap="sm">
              <SkeletonBlock width="70%" height={16} />
              <SkeletonBlock width="45%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.md } });
