import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { useOpenUrl } from '../../../hooks/useOpenUrl';

/** A row that leaves the app. */
export function LinkRow({
  url,
  ...rowProps
}: Pick<ListRowProps, 'label' | 'description' | 'icon'> & { url: string }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <ListRow
      {...rowProps}
      onPress={() => openUrl(url)}
      trailing={<Icon name="open-in-new" size={18} color="textMuted" />}
    />
  );
}
