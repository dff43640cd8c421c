import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { formatCount } from '../components/labels';
import { PageHeader } from '../components/PageHeader';
import { QueryFallback } from '../components/QueryFallback';
import { RecordMealButton } from '../components/RecordMealButton';
import { ScreenLayout } from '../components/ScreenLayout';
import { SearchField } from '../components/SearchField';
import { StateView } from '../components/StateView';
import { useAnnouncement } from '../components/useAnnouncement';
import { MAX_NAME_LENGTH } from '../domain/limits';
import { useRestaurantCounts } from '../hooks/restaurants';
import { spacing, useIsLargeText } from '../theme';
import { ResultList } from './Search/ResultList';
import { buildSearchItems, countMatches } from './Search/searchItems';
import { SearchSuggestions } from './Search/SearchSuggestions';
import { useSearchState } from './Search/useSearchState';

export function SearchScreen() {
  const isLargeText = useIsLargeText();
  const countsQuery = useRestaurantCounts(false);
  const { text, changeText, searchedText, resultsQuery, limits, increaseGroupLimit } =
    useSearchState();
  const results = resultsQuery.data;
  const items = results ? buildSearchItems(results, limits) : [];
  useAnnouncement(results && searchedText && formatCount(countMatches(results), 'result'));

  function renderState() {
    if (!countsQuery.data || !results) {
      return <QueryFallback query={countsQuery.data ? resultsQuery : countsQuery} />;
    }
    if (countsQuery.data.total === 0) {
      return (
        <StateView
          icon="search"
          title="Nothing to search yet"
          message="Once you’ve saved a meal, find any restaurant, dish, person or note here."
        >
          <RecordMealButton />
        </StateView>
      );
    }
    if (searchedText === '') {
      return <SearchSuggestions onSearch={changeText} />;
    }
    // The wrapper keeps the state at the top of the screen, above the keyboard.
    return (
      <View>
        <StateView
          icon="search"
          tone="muted"
          title={`Nothing for “${searchedText}”`}
          message="Check the spelling, or try fewer letters."
        >
          <Button label="Clear search" variant="tinted" onPress={() => changeText('')} />
        </StateView>
      </View>
    );
  }

  return (
    <ScreenLayout
      isScrollable={items.length === 0}
      header={
        <>
          <PageHeader title="Search" />
          <View style={styles.field}>
            <SearchField
              label="Search your notebook"
              placeholder={isLargeText ? 'Search' : 'Restaurant, dish, person or note'}
              autoCapitalize="none"
              maxLength={MAX_NAME_LENGTH}
              value={text}
              onChangeText={changeText}
            />
          </View>
        </>
      }
    >
      {items.length > 0 ? (
        <ResultList items={items} searchedText={searchedText} onShowMore={increaseGroupLimit} />
      ) : (
        renderState()
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
