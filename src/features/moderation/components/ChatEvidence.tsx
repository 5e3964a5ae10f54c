import type { Message, ReportDetail } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { Section } from '../../../components/Section';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { createStyles, RADIUS, SPACING } from '../../../theme';

function MessageBubble({ message, report }: { message: Message; report: ReportDetail }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayAndTime } = useFormatters();
  const isFromReporter = message.senderId === report.reporter.id;
  const isReported = message.id === report.targetId;
  const name = useUserName()(isFromReporter ? report.reporter : report.reportedUser);
  return (
    <Column gap="xs" align={isFromReporter ? 'flex-end' : 'flex-start'}>
      <Text variant="caption" color="textMuted">{`${name} · ${formatDayAndTime(message.createdAt)}`}</Text>
      <View style={[styles.bubble, isFromReporter && styles.reporterBubble, isReported && styles.reportedBubble]}>
        <Text>{message.body}</Text>
      </View>
      {isReported && <Tag tone="danger" icon="flag" label={t('moderation.review.reportedMessage')} />}
    </Column>
  );
}

export function ChatEvidence({ report }: { report: ReportDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('moderation.review.chat')}>
      <Card>
        {report.messages.length === 0 && <Text color="textMuted">{t('moderation.review.emptyChat')}</Text>}
        {report.messages.map(message => (
          <MessageBubble key={message.id} message={message} report={report} />
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyles(colors => ({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  reporterBubble: { backgroundColor: colors.primaryContainer },
  reportedBubble: { borderWidth: 2, borderColor: colors.danger },
}));
