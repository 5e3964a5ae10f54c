import type { ReportCategory } from '@porchplate/contract';
import type { IconName } from '../../components/Icon';

export const ICON_BY_REPORT_CATEGORY: Record<ReportCategory, IconName> = {
  food_safety: 'shield-alert-outline',
  not_received: 'food-off-outline',
  misleading: 'eye-off-outline',
  harassment: 'account-alert-outline',
  inappropriate: 'message-alert-outline',
  spam: 'bullhorn-outline',
  other: 'dots-horizontal-circle-outline',
};
