import type { User } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormBody } from '../../../components/FormBody';
import { Screen, ScreenFooter } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { useToast } from '../../../components/Toast';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSwitchMode } from '../../../hooks/useMode';
import type { ScreenProps } from '../../../navigation/types';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

export function EditProfileScreen({ navigation, route }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const form = useProfileForm(user, route.params?.isChef);
  const allowLeaving = useDiscardGuard(form.hasEdits);
  const switchMode = useSwitchMode();
  const showToast = useToast();

  function closeScreen(savedUser: User): void {
    allowLeaving();
    showToast({ kind: 'success', message: t('profile.edit.saved') });
    if (savedUser.isChef && !user.isChef) {
      switchMode('chef');
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen header={<StackHeader title={t('profile.edit.title')} />}>
      <FormBody>
        <ProfileFields form={form} wasChef={user.isChef} />
      </FormBody>
      <ScreenFooter>
        <Button label={t('common.save')} onPress={() => form.submit(closeScreen)} requiresConnection />
      </ScreenFooter>
    </Screen>
  );
}
