import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badges } from '../../../components/Badges';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/Confirm';
import { ListRow } from '../../../components/ListRow';
import { Screen, ScreenBody } from '../../../components/Screen';
import { RowGroup } from '../../../components/Section';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSignOut } from '../../../hooks/useSignOut';
import { ModeSwitch } from '../components/ModeSwitch';
import { ProfileHeader } from '../components/ProfileHeader';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const user = useCurrentUser();
  const confirm = useConfirm();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    if (
      await confirm({
        title: t('profile.signOut.title'),
        message: t('profile.signOut.message'),
        confirmLabel: t('auth.signOut'),
        isDestructive: true,
      })
    ) {
      await signOut();
    }
  }

  return (
    <Screen header={<ProfileHeader />}>
      <ScreenBody>
        <Badges badges={user.badges} variant="tags" />
        <ModeSwitch />
        <RowGroup>
          <ListRow icon="account-edit-outline" label={t('profile.rows.edit')} onPress={() => navigate('EditProfile')} />
          {user.isChef && (
            <ListRow
              icon="storefront-outline"
              label={t('profile.rows.publicProfile')}
              onPress={() => navigate('ChefProfile', { chefId: user.id })}
            />
          )}
          <ListRow
            icon="heart-outline"
            label={t('profile.rows.followedChefs')}
            onPress={() => navigate('FollowedChefs')}
          />
        </RowGroup>
        <RowGroup>
          {user.isModerator && (
            <ListRow
              icon="shield-check-outline"
              label={t('profile.rows.moderation')}
              onPress={() => navigate('Moderation')}
            />
          )}
          <ListRow icon="cog-outline" label={t('profile.rows.settings')} onPress={() => navigate('Settings')} />
          <ListRow icon="information-outline" label={t('profile.rows.about')} onPress={() => navigate('About')} />
        </RowGroup>
        <Button variant="secondary" icon="logout" label={t('auth.signOut')} onPress={confirmSignOut} />
      </ScreenBody>
    </Screen>
  );
}
