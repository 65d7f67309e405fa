import { useMemo, useState } from 'react';
import { getDateTimeSchema } from '../../components/forms/WhenFields';
import type { CylinderView } from '../../database/cylinders';
import type { When } from '../../domain/ledger/timing';
import type { LineOutlook } from '../../services/lineOutlook';
import type { LineText, OrderText } from '../../services/orderDraft';
import { useLineOutlooksQuery } from '../../store/orderForm';
import { useToday } from '../../store/phone';
import { draftLineOf } from './orderRules';

export interface Line {
  index: number;
  text: LineText;
  /** The latest answer for this cylinder. It stays while the next is worked out, so nothing flickers. */
  outlook: LineOutlook | undefined;
  /** The outlook is for exactly what is typed now. */
  isCurrent: boolean;
}

/** What the parts of a line's card work with, once it has a cylinder. */
export interface LineProps extends Line {
  outlook: LineOutlook;
  cylinder: CylinderView;
  edit: (edits: Partial<LineText>) => void;
}

/** The last date and time that could be read, so that the lines hold still while one is retyped. */
function useWhen({ date, time }: OrderText): When {
  const today = useToday();
  const typed = useMemo(
    () => getDateTimeSchema(today).safeParse({ date, time }).data,
    [today, date, time],
  );
  const [last, setLast] = useState(typed);
  if (typed && typed !== last) setLast(typed);
  return typed ?? last ?? {};
}

/** Each line with what saving it would do. */
export function useLines(order: OrderText) {
  const {
    data = [],
    isFetching,
    isError,
    refetch,
  } = useLineOutlooksQuery({
    ...useWhen(order),
    equipmentId: order.equipmentId,
    lines: order.lines.map(draftLineOf),
  });
  const lines = order.lines.map((text, index): Line => ({
    index,
    text,
    outlook: data.find(
      ({ line }) => line?.entryId === text.entryId && line.cylinderId === text.cylinderId,
    ),
    isCurrent: !isFetching && !isError,
  }));
  return { lines, retry: isError && refetch };
}
