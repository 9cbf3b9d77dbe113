// A full-screen, virtualised list with a search field. It is a modal and not a
// route, so that its rows follow the state of the screen that opened it.
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { formatNumber } from '../../helpers/formatNumber';
import { createTextMatcher, type TextMatcher } from '../../helpers/textSearch';
import { useModalDismissal } from '../../hooks/common/useModalDismissal';
import { SPACING } from '../../theme/layout';
import { EmptyState } from './EmptyState';
import { Hairline } from './Hairline';
import { SearchField } from './SearchField';
import { SheetHeader } from './SheetHeader';

export interface ListSearch {
  /** Null unless the user has typed a query. */
  matcher: TextMatcher | null;
  /** Runs `action`, which changes the screen under the search, once that shows. */
  closeSearch(action: () => void): void;
}

export interface SearchableItems<Item> {
  title: string;
  searchPlaceholder: string;
  items: readonly Item[];
  getKey(item: Item): string;
  getSearchText(item: Item): string;
  renderRow(item: Item, search: ListSearch): ReactElement;
}

interface SearchModalProps<Item> extends SearchableItems<Item> {
  onClose(): void;
}

export function SearchModal<Item>({
  title,
  searchPlaceholder,
  items,
  getKey,
  getSearchText,
  renderRow,
  onClose,
}: SearchModalProps<Item>): ReactElement {
  const { colors } = useDesignTokens();
  const insets = useSafeAreaInsets();
  const { dismissalProps, closeModal } = useModalDismissal(onClose);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matcher = useMemo(
    () => createTextMatcher(deferredQuery),
    [deferredQuery]
  );
  const matches = useMemo(
    () =>
      matcher ? items.filter(item => matcher(getSearchText(item))) : items,
    [items, matcher, getSearchText]
  );
  const itemCount = formatNumber(items.length);
  return (
    <Modal
      {...dismissalProps}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          { backgroundColor: colors.background, paddingTop: insets.top },
        ]}
      >
        <View style={styles.header}>
          <SheetHeader
            title={title}
            subtitle={
              matcher
                ? `${formatNumber(matches.length)} of ${itemCount}`
                : `All ${itemCount}`
            }
            onClose={onClose}
          />
          <SearchField
            placeholder={searchPlaceholder}
            query={query}
            onChange={setQuery}
          />
        </View>
        <FlatList
          data={matches}
          keyExtractor={getKey}
          renderItem={({ item }) =>
            renderRow(item, { matcher, closeSearch: closeModal })
          }
          ItemSeparatorComponent={Hairline}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title="Nothing matches"
              message="Check the spelling, or try fewer words."
            />
          }
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.l },
          ]}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: {
    gap: SPACING.m,
    paddingHorizontal: SPACING.l,
    paddingTop: SPACING.m,
    paddingBottom: SPACING.s,
  },
  content: { flexGrow: 1, paddingHorizontal: SPACING.l },
});
