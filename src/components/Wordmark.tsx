import type { ReactElement } from 'react';
import type { ColorName } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Wordmark({ color }: { color: ColorName }): ReactElement {
  return (
    <Row>
      <Icon name="pot-steam" size={32} color={color} />
      <Text variant="display" color={color} maxFontSizeMultiplier={1.3}>
        Porchplate
      </Text>
    </Row>
  );
}
