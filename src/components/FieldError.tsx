import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <Text variant="detail" color="danger" role="alert">
        {message}
      </Text>
    </Row>
  );
}
