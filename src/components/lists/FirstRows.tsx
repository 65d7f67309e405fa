import type { ReactElement, ReactNode } from 'react';
import { Loaded } from './Loaded';
import { itemsOf, type PagedQuery } from './PagedList';
import { Rows } from './Row';

interface FirstRowsProps<Item> {
  query: PagedQuery<Item>;
  most: number;
  renderRow: (item: Item) => ReactElement;
  empty?: string;
  /** Follows the rows. */
  children?: ReactNode;
}

/** The top of a paged list, for a section. */
export function FirstRows<Item>({ query, most, renderRow, empty, children }: FirstRowsProps<Item>) {
  return (
    <Loaded inline query={query}>
      {() => (
        <Rows empty={empty}>
          {itemsOf(query).slice(0, most).map(renderRow)}
          {children}
        </Rows>
      )}
    </Loaded>
  );
}
