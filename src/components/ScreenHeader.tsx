import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, SCREEN_MARGIN, SPACING } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

const MAX_TITLE_FONT_SCALE = 1.5;

interface HeaderProps {
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function BackButton({ isFloating }: { isFloating?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      variant={isFloating ? 'floating' : 'plain'}
      onPress={() => navigation.goBack()}
    />
  );
}

/** The header of a screen that was pushed on the stack. */
export function StackHeader({ title, subtitle, children }: HeaderProps & { subtitle?: string }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Row gap="xs" style={[styles.stackHeader, { marginTop: insets.top }]}>
      <BackButton />
      <Column isFlexible style={styles.titles}>
        <Text variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

/** The large title of a tab. */
export function TabHeader({ title, children }: HeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Row justify="space-between" style={[styles.tabHeader, { marginTop: insets.top }]}>
      <Text variant="display" role="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  stackHeader: {
    minHeight: 52,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titles: { paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
  tabHeader: { minHeight: 60, paddingTop: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
}));
