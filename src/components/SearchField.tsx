import { LIMITS } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyles, FONTS, RADIUS, SPACING, TYPOGRAPHY, useColors } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

/** The placeholder is the field's only label, and must fit on its one line. */
const MAX_SEARCH_FONT_SCALE = 1.4;

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Shown as the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row style={styles.frame}>
      <Icon name="magnify" size={22} color="textMuted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.brand}
        maxFontSizeMultiplier={MAX_SEARCH_FONT_SCALE}
        maxLength={LIMITS.searchQueryMaxLength}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => inputProps.onChangeText('')} />
      )}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
}));
