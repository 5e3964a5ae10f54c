import type { OrderStatus } from '@porchplate/contract';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { createStyles, RADIUS } from '../../../theme';

const STEPS = ['placed', 'accepted', 'preparing', 'ready', 'collected'] as const;
const FILL_DURATION_MS = 700;
const ALL_LABELS_MIN_WIDTH = 360;

const STEP_BY_STATUS: Partial<Record<OrderStatus, (typeof STEPS)[number]>> = {
  requested: 'placed',
  accepted: 'accepted',
  preparing: 'preparing',
  ready: 'ready',
  handed_over: 'collected',
  completed: 'collected',
};

function StepBar({ index, filledStepCount }: { index: number; filledStepCount: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    width: `${100 * Math.min(1, Math.max(0, filledStepCount.get() - index))}%`,
  }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

/** The steps of the main flow. An order that left it has none. */
export function OrderTimeline({ status }: { status: OrderStatus }): ReactElement | null {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const currentStep = STEP_BY_STATUS[status];
  const stepNumber = currentStep ? STEPS.indexOf(currentStep) + 1 : 0;
  const filledStepCount = useSharedValue(0);

  useEffect(() => {
    filledStepCount.set(withTiming(stepNumber, { duration: FILL_DURATION_MS }));
  }, [filledStepCount, stepNumber]);

  if (!currentStep) {
    return null;
  }
  const hasRoomForLabels = width / fontScale >= ALL_LABELS_MIN_WIDTH;
  const summary = t('tracking.timeline.summary', {
    step: t(`tracking.timeline.${currentStep}`),
    stepNumber,
    stepCount: STEPS.length,
  });

  return (
    <Column accessible role="img" aria-label={summary} gap="sm">
      <Row gap="xs" align="flex-start">
        {STEPS.map((step, index) => (
          <Column key={step} isFlexible gap="sm">
            <StepBar index={index} filledStepCount={filledStepCount} />
            {hasRoomForLabels && (
              <Text
                variant={step === currentStep ? 'captionStrong' : 'caption'}
                color={index < stepNumber ? 'text' : 'textMuted'}
                numberOfLines={1}
              >
                {t(`tracking.timeline.${step}`)}
              </Text>
            )}
          </Column>
        ))}
      </Row>
      {!hasRoomForLabels && <Text variant="captionStrong">{summary}</Text>}
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  track: { height: 5, overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.border },
  fill: { height: '100%', backgroundColor: colors.brand },
}));
