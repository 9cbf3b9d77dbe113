// A hairline list inside a scroll view that shows more rows on request.
import { useState, type ReactElement } from 'react';

import { formatNumber } from '../../helpers/formatNumber';
import { Button } from './Button';
import { ListGroup } from './ListGroup';

const FIRST_PAGE_SIZE = 10;
const NEXT_PAGE_SIZE = 40;

interface PagedListProps<Item> {
  items: readonly Item[];
  /** The element needs a key. */
  renderRow(item: Item, index: number): ReactElement;
}

export function PagedList<Item>({
  items,
  renderRow,
}: PagedListProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const hiddenCount = items.length - visibleCount;
  return (
    <ListGroup>
      {items.slice(0, visibleCount).map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          label={`Show more (${formatNumber(hiddenCount)} left)`}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + NEXT_PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
