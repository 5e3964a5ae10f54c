import type { ReportTargetType, UserSummary } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { MenuButton } from '../../../components/MenuButton';
import { useSafetyActions } from '../../safety/hooks/useSafetyActions';

interface SafetyMenuProps {
  title: string;
  target: { type: ReportTargetType; id: string; user: UserSummary };
  isFloating?: boolean;
}

/** A header button that opens Report and Block. Renders nothing when the target is the viewer's own. */
export function SafetyMenu({ title, target, isFloating }: SafetyMenuProps): ReactElement | null {
  const actions = useSafetyActions(target);
  return actions.length > 0 ? <MenuButton title={title} actions={actions} isFloating={isFloating} /> : null;
}
