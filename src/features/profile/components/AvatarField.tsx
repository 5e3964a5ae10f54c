import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { PhotoSourceSheet } from '../../../components/PhotoSourceSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { PhotoDraft } from '../../../hooks/usePhotoDraft';
import { SPACING } from '../../../theme';

export function AvatarField({
  displayName,
  photoDraft,
}: {
  displayName: string;
  photoDraft: PhotoDraft;
}): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasPhoto = photoDraft.previewUrl !== null;
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.field}>
        <Avatar user={{ displayName, photoUrl: photoDraft.previewUrl }} size={96} />
        <Text variant="labelStrong" color="primary">
          {t(hasPhoto ? 'common.photo.change' : 'common.photo.add')}
        </Text>
      </Touchable>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        hasPhoto={hasPhoto}
        onChange={photoDraft.setPhoto}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { alignSelf: 'center', alignItems: 'center', gap: SPACING.sm } });
