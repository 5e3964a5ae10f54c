import type { ReportTargetType, UserSummary } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { useSafetyActions } from '../../safety/useSafetyActions';

interface SafetyMenuProps {
  title: string;
  target: { type: ReportTargetType; id: string; user: UserSummary };
  isFloating?: boolean;
}

/** A header button that opens Report and Block. Renders nothing when the target is the viewer's own. */
export function SafetyMenu({ title, target, isFloating }: SafetyMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const actions = useSafetyActions(target);
  const [isOpen, setIsOpen] = useState(false);
  if (actions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.moreOptions')}
        variant={isFloating ? 'floating' : 'plain'}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet isOpen={isOpen} title={title} actions={actions} onClose={() => setIsOpen(false)} />
    </>
  );
}
