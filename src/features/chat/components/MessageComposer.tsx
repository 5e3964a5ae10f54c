import { countCodePoints, LIMITS, type OrderRole } from '@porchplate/contract';
import { nanoid } from '@reduxjs/toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput } from 'react-native';
import { useSendMessageMutation } from '../../../api/messages';
import { Chip } from '../../../components/Chip';
import { FieldError } from '../../../components/FieldError';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { ScreenFooter } from '../../../components/Screen';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  createStyles,
  FONTS,
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  SCREEN_MARGIN,
  SPACING,
  TYPOGRAPHY,
  useColors,
} from '../../../theme';

const QUICK_REPLIES_BY_ROLE = {
  customer: ['onMyWay', 'outside', 'runningLate', 'thanks'],
  chef: ['comingOut', 'fiveMoreMinutes', 'noRush', 'thanks'],
} as const;

export function MessageComposer({ orderId, role }: { orderId: string; role: OrderRole }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const [sendMessage] = useSendMessageMutation();
  const [text, setText] = useState('');
  const body = text.trim().normalize('NFC');
  const excessLength = countCodePoints(body) - LIMITS.messageMaxLength;

  useDiscardGuard(body !== '');

  function sendBody(messageBody: string): void {
    sendMessage({ orderId, body: messageBody, idempotencyKey: nanoid() });
  }

  function submitText(): void {
    sendBody(body);
    setText('');
  }

  return (
    <>
      {isOnline && text === '' && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.quickReplies}
          contentContainerStyle={styles.quickReplyRow}
        >
          {QUICK_REPLIES_BY_ROLE[role].map(name => {
            const reply = t(`chat.quickReplies.${name}`);
            return <Chip key={name} label={reply} onPress={() => sendBody(reply)} />;
          })}
        </ScrollView>
      )}
      <ScreenFooter>
        <FieldError message={excessLength > 0 ? t('chat.tooLong', { count: excessLength }) : undefined} />
        <Row align="flex-end">
          <TextInput
            multiline
            value={text}
            onChangeText={setText}
            aria-label={t('chat.field')}
            placeholder={t(isOnline ? 'chat.placeholder' : 'chat.offlinePlaceholder')}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.brand}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.input}
          />
          <IconButton
            variant="primary"
            icon="send"
            label={t('chat.send')}
            onPress={submitText}
            isDisabled={!isOnline || body === '' || excessLength > 0}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

const useStyles = createStyles(colors => ({
  quickReplies: { flexGrow: 0, flexShrink: 0 },
  quickReplyRow: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  // iOS ignores paddingVertical on a multiline input.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 120,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.surfaceMuted,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
}));
