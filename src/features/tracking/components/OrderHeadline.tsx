import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { Headline } from '../hooks/useStatusHeadline';
import { PickupCode } from './PickupCode';

const DISPLAY_TITLE_MAX_LENGTH = 19;
const DISPLAY_TITLE_MIN_WIDTH = 375;

export function OrderHeadline({ headline, pickupCode }: { headline: Headline; pickupCode?: string }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isDisplayTitle =
    width / fontScale >= DISPLAY_TITLE_MIN_WIDTH && headline.title.length <= DISPLAY_TITLE_MAX_LENGTH;

  return (
    <Row align="flex-start" isWrapping>
      <Column style={styles.texts}>
        <Text variant={isDisplayTitle ? 'display' : 'title'} role="heading">
          {headline.title}
        </Text>
        <Text variant="detail" color="textMuted">
          {headline.detail}
        </Text>
      </Column>
      {pickupCode && <PickupCode code={pickupCode} />}
    </Row>
  );
}

// With large text the code needs more than the rest of the line, and moves under the texts.
const styles = StyleSheet.create({ texts: { flexGrow: 1, flexShrink: 1, flexBasis: '56%' } });
