import type { User } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormBody } from '../../../components/FormBody';
import { Screen, ScreenFooter } from '../../../components/Screen';
import { TabHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useSignOut } from '../../../hooks/useSignOut';
import { useAppDispatch } from '../../../store/hooks';
import { preferencesChanged } from '../../../store/preferencesSlice';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  const form = useProfileForm();

  function selectMode(user: User): void {
    dispatch(preferencesChanged({ mode: user.isChef ? 'chef' : 'customer' }));
  }

  return (
    <Screen header={<TabHeader title={t('profile.setup.title')} />}>
      <FormBody>
        <Text color="textMuted">{t('profile.setup.message')}</Text>
        <ProfileFields form={form} wasChef={false} />
        <Button variant="plain" size="small" label={t('auth.signOut')} onPress={signOut} />
      </FormBody>
      <ScreenFooter>
        <Button label={t('profile.setup.submit')} onPress={() => form.submit(selectMode)} requiresConnection />
      </ScreenFooter>
    </Screen>
  );
}
