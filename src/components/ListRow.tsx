import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  onPress?(): void;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  label,
  description,
  icon,
  onPress,
  trailing,
  isSelected,
  isDestructive,
  isDisabled,
}: ListRowProps): ReactElement {
  const isRadio = isSelected !== undefined;
  const activeColor = isDestructive ? 'danger' : 'text';
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive && !isDisabled ? 'danger' : 'textMuted'} />}
      <Column isFlexible>
        <Text color={isDisabled ? 'textMuted' : activeColor}>{label}</Text>
        {description && (
          <Text variant="detail" color="textMuted">
            {description}
          </Text>
        )}
      </Column>
      {trailing}
      {isRadio && (
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={22}
          color={isSelected ? 'primary' : 'fieldBorder'}
        />
      )}
      {onPress && !isRadio && trailing === undefined && <Icon name="chevron-right" size={22} color="textMuted" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      onPress={onPress}
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      disabled={isDisabled}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
