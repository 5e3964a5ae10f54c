import { saveProfileRequestSchema, type SaveProfileRequest, type User } from '@porchplate/contract';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../../api/requestError';
import { useSaveProfileMutation } from '../../../api/users';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { usePhotoDraft, type PhotoDraft } from '../../../hooks/usePhotoDraft';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

export interface ProfileForm {
  control: Control<SaveProfileRequest, unknown, SaveProfileRequest>;
  photoDraft: PhotoDraft;
  hasEdits: boolean;
  submit(onSaved: (user: User) => void): Promise<void>;
}

export function useProfileForm(savedUser?: User, isChefByDefault = savedUser?.isChef ?? false): ProfileForm {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const [saveProfile] = useSaveProfileMutation();
  const photoDraft = usePhotoDraft('avatar', savedUser);
  const { control, handleSubmit, setError, formState } = useSchemaForm<SaveProfileRequest, SaveProfileRequest>(
    saveProfileRequestSchema,
    {
      displayName: savedUser?.displayName ?? '',
      isChef: isChefByDefault,
      bio: savedUser?.bio ?? '',
      paymentMethods: savedUser?.paymentMethods ?? [],
    },
  );

  function showSaveError(error: unknown): void {
    if (toRequestError(error).code === 'has_open_orders') {
      setError('isChef', { message: t('profile.form.hasOpenOrders') }, { shouldFocus: true });
    } else {
      showError(error);
    }
  }

  function submit(onSaved: (user: User) => void): Promise<void> {
    return handleSubmit(async profile => {
      try {
        const photoId = await photoDraft.uploadPhoto();
        onSaved(await saveProfile({ ...profile, photoId }).unwrap());
      } catch (error) {
        showSaveError(error);
      }
    })();
  }

  return { control, photoDraft, hasEdits: formState.isDirty || photoDraft.isChanged, submit };
}
