// A hairline list inside a scroll view. A long one shows its top rows, and
// opens a screen on which all of them can be searched.
import { Fragment, useState, type ReactElement } from 'react';

import { formatNumber } from '../../helpers/formatNumber';
import { Button } from './Button';
import { ListGroup } from './ListGroup';
import {
  SearchModal,
  type ListSearch,
  type SearchableItems,
} from './SearchModal';

const MAX_INLINE_ROW_COUNT = 10;
const TOP_ROW_COUNT = 5;
const CLOSED_SEARCH: ListSearch = {
  matcher: null,
  closeSearch: action => action(),
};

export function SearchableList<Item>(
  props: SearchableItems<Item>
): ReactElement {
  const { title, items, getKey, renderRow } = props;
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isLong = items.length > MAX_INLINE_ROW_COUNT;
  const label = `Show all ${formatNumber(items.length)}`;
  return (
    <>
      <ListGroup>
        {(isLong ? items.slice(0, TOP_ROW_COUNT) : items).map(item => (
          <Fragment key={getKey(item)}>
            {renderRow(item, CLOSED_SEARCH)}
          </Fragment>
        ))}
        {isLong && (
          <Button
            label={label}
            accessibilityLabel={`${label}: ${title}`}
            variant="plain"
            onPress={() => setIsSearchOpen(true)}
          />
        )}
      </ListGroup>
      {isSearchOpen && (
        <SearchModal {...props} onClose={() => setIsSearchOpen(false)} />
      )}
    </>
  );
}
