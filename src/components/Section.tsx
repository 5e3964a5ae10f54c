import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Column, Divider } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  description?: string;
  children: ReactNode;
}

export function Section({ title, description, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {description && (
        <Text variant="detail" color="textMuted">
          {description}
        </Text>
      )}
      {children}
    </Column>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isPadded={false}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
