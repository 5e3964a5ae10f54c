import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export type SheetAction = ListRowProps & { onPress(): void };

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  /** False entries are skipped, so that a condition can stand in the list. */
  actions: (SheetAction | false)[];
  onClose(): void;
}

/** A menu. Choosing an action closes it. */
export function ActionSheet({ isOpen, title, actions, onClose }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <View style={styles.rows}>
        {actions.map(
          action =>
            action && <ListRow key={action.label} trailing={null} {...action} onPress={() => runAction(action)} />,
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SCREEN_MARGIN } });
