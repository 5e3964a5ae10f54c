import type { UserSummary } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetChefFollowedMutation } from '../../../api/chefs';
import { Button } from '../../../components/Button';
import { useToast } from '../../../components/Toast';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useUserName } from '../../../hooks/useUserName';

interface FollowButtonProps {
  chef: UserSummary;
  isFollowed: boolean;
}

/** Renders nothing for the viewer's own account. */
export function FollowButton({ chef, isFollowed }: FollowButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const name = useUserName()(chef);
  const [setChefFollowed] = useSetChefFollowedMutation();
  const showToast = useToast();
  const showError = useErrorToast();
  if (useCurrentUser().id === chef.id) {
    return null;
  }

  async function toggleFollow(): Promise<void> {
    const { error } = await setChefFollowed({ chefId: chef.id, isFollowed: !isFollowed });
    if (error) {
      showError(error);
    } else if (!isFollowed) {
      showToast({ kind: 'success', message: t('chefs.follow.confirmation', { name }) });
    }
  }

  return (
    <Button
      size="small"
      variant={isFollowed ? 'tonal' : 'secondary'}
      icon={isFollowed ? 'heart' : 'heart-outline'}
      label={t(isFollowed ? 'chefs.follow.followedLabel' : 'chefs.follow.label')}
      accessibilityLabel={t(isFollowed ? 'chefs.follow.unfollowName' : 'chefs.follow.followName', { name })}
      onPress={toggleFollow}
      requiresConnection
    />
  );
}
