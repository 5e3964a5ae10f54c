import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton } from './IconButton';

interface MenuButtonProps {
  title: string;
  actions: (SheetAction | false)[];
  /** For use over a photo or a map. */
  isFloating?: boolean;
}

/** "More options", with the menu that it opens. */
export function MenuButton({ title, actions, isFloating }: MenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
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
