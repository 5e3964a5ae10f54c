import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { Headline } from '../hooks/useStatusHeadline';
import { PickupCode } from './PickupCode';

const DISPLAY_TITLE_MAX_LENGTH = 18;
const DISPLAY_TITLE_MIN_WIDTH = 375;
const STACKING_FONT_SCALE = 1.3;

export function OrderHeadline({ headline, pickupCode }: { headline: Headline; pickupCode?: string }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isDisplayTitle = width >= DISPLAY_TITLE_MIN_WIDTH && headline.title.length <= DISPLAY_TITLE_MAX_LENGTH;
  const isStacked = fontScale > STACKING_FONT_SCALE;
  const Container = isStacked ? Column : Row;

  return (
    <Container gap="sm" align="flex-start">
      <Column isFlexible={!isStacked}>
        <Text variant={isDisplayTitle ? 'display' : 'title'} role="heading">
          {headline.title}
        </Text>
        <Text variant="detail" color="textMuted">
          {headline.detail}
        </Text>
      </Column>
      {pickupCode && <PickupCode code={pickupCode} />}
    </Container>
  );
}
