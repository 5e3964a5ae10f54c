import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING, TONES, useColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function Notice({ tone, icon, title, message, action }: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  // All muted, a neutral notice would look disabled.
  const emphasisColor = tone === 'neutral' ? 'text' : foreground;
  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <Column isFlexible>
        {title && (
          <Text variant="labelStrong" color={emphasisColor}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'detail' : 'label'} color={foreground}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="labelStrong" color={emphasisColor} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.control },
  action: {
    alignSelf: 'flex-start',
    minHeight: MIN_TARGET_SIZE,
    marginBottom: -SPACING.md,
    paddingVertical: SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
