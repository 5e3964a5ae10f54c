import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequiredPhoto } from '../hooks/useRequiredPhoto';
import { createStyles, RADIUS, SPACING } from '../theme';
import { Button } from './Button';
import { CameraDeniedNotice } from './CameraDeniedNotice';
import { Illustration } from './Illustration';
import { Column } from './Layout';
import { Photo } from './Photo';
import { Text } from './Text';

interface RequiredPhotoFieldProps {
  photo: RequiredPhoto;
  /** Says what to photograph, until there is a photo. */
  instruction: string;
  accessibilityLabel: string;
}

export function RequiredPhotoField({ photo, instruction, accessibilityLabel }: RequiredPhotoFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {photo.isCameraDenied && !photo.previewUrl && <CameraDeniedNotice />}
      {photo.previewUrl ? (
        <Photo url={photo.previewUrl} size="full" accessibilityLabel={accessibilityLabel} style={styles.photo} />
      ) : (
        <Column align="center" justify="center" gap="sm" style={styles.prompt}>
          <Illustration name="camera" size={72} />
          <Text variant="detail" color="textMuted" align="center">
            {instruction}
          </Text>
        </Column>
      )}
    </>
  );
}

interface RequiredPhotoActionsProps {
  photo: RequiredPhoto;
  submitLabel: string;
  onSubmit(): Promise<void>;
}

/** The main action is the camera, or the library when the camera is denied, and then the submission. */
export function RequiredPhotoActions({ photo, submitLabel, onSubmit }: RequiredPhotoActionsProps): ReactElement {
  const { t } = useTranslation();
  const mainSource = photo.isCameraDenied ? 'library' : 'camera';

  if (photo.previewUrl) {
    return (
      <Column gap="xs">
        <Button key="submit" label={submitLabel} icon="check" onPress={onSubmit} requiresConnection />
        <Button label={t('common.photo.change')} variant="plain" size="small" onPress={photo.removePhoto} />
      </Column>
    );
  }
  return (
    <Column gap="xs">
      <Button
        label={t(`common.photo.${mainSource}`)}
        icon={photo.isCameraDenied ? 'image-outline' : 'camera-outline'}
        onPress={() => photo.pickPhoto(mainSource)}
      />
      {!photo.isCameraDenied && (
        <Button
          label={t('common.photo.library')}
          variant="plain"
          size="small"
          onPress={() => photo.pickPhoto('library')}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.card },
  prompt: {
    flexGrow: 1,
    padding: SPACING.xl,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    borderRadius: RADIUS.card,
  },
}));
