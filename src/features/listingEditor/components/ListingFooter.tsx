import type { Listing } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { ScreenFooter } from '../../../components/Screen';

interface ListingFooterProps {
  listing: Listing | undefined;
  /** published is undefined to keep the stored value. */
  onSave(published: boolean | undefined): Promise<void>;
}

/** Every button saves the form. The last one is the main action. */
export function ListingFooter({ listing, onSave }: ListingFooterProps): ReactElement {
  const { t } = useTranslation();

  function listActions(): { label: string; published?: boolean }[] {
    const save = { label: t('common.save') };
    const publish = { label: t('listingEditor.actions.publish'), published: true };
    if (!listing) {
      return [{ label: t('listingEditor.actions.saveDraft'), published: false }, publish];
    }
    if (listing.isRemoved) {
      return [save];
    }
    return listing.published
      ? [{ label: t('listingEditor.actions.unpublish'), published: false }, save]
      : [save, publish];
  }

  return (
    <ScreenFooter>
      <Row align="stretch" isWrapping>
        {listActions().map(({ label, published }, index, actions) => (
          <Button
            key={index}
            label={label}
            variant={index === actions.length - 1 ? 'primary' : 'secondary'}
            onPress={() => onSave(published)}
            requiresConnection
            style={styles.button}
          />
        ))}
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' } });
