import type { ModerationDecision } from '@porchplate/contract';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/Toast';
import { useUserName } from '../../../hooks/useUserName';

type Decision = Pick<ModerationDecision, 'action' | 'subject'> & Partial<Pick<ModerationDecision, 'badge'>>;

/** Returns a function that words a decision, such as "Suspended Priya". */
export function useDecisionText(): (decision: Decision) => string {
  const { t } = useTranslation();
  const getUserName = useUserName();
  return ({ action, subject, badge }) =>
    t(`moderation.decisions.actions.${action}`, {
      name: getUserName(subject),
      badge: badge && t(`common.badges.${badge}.name`),
    });
}

export function useDecisionToast(): (decision: Decision) => void {
  const getDecisionText = useDecisionText();
  const showToast = useToast();
  return decision => showToast({ kind: 'success', message: getDecisionText(decision) });
}
