import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../buttons/Button';
import { PagedList, type PagedListProps } from '../lists/PagedList';
import { SearchBox } from '../lists/SearchBox';
import { Sheet } from './Sheet';

interface PickSheetProps<Item> extends Pick<
  PagedListProps<Item>,
  'query' | 'renderRow' | 'none' | 'header'
> {
  title: string;
  search: {
    placeholder: string;
    value: string;
    onChange: (search: string) => void;
    action?: ReactNode;
  };
  /** Makes a new record without leaving the form that asked for one. */
  add?: Pick<ButtonProps, 'title' | 'onPress'>;
  onDismiss: () => void;
}

/** The frame of a long, searchable pick list. */
export function PickSheet<Item extends { id: string }>({
  title,
  search,
  add,
  onDismiss,
  ...list
}: PickSheetProps<Item>) {
  return (
    <Sheet
      tall
      title={title}
      onDismiss={onDismiss}
      footer={add && <Button kind="secondary" icon="plus" {...add} />}
    >
      <PagedList
        {...list}
        controls={<SearchBox {...search} />}
        onClear={search.value !== '' && (() => search.onChange(''))}
      />
    </Sheet>
  );
}
