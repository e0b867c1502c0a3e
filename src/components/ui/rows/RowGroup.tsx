import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Divider } from '../basics/Divider';
import { Card } from '../cards/Card';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers. A virtualised list uses `GroupedRow` instead. */
export function RowGroup({ title, children }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card flush title={title}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
