import List from '@lucide/icons/icons/list';
import MapIcon from '@lucide/icons/icons/map';
import X from '@lucide/icons/icons/x';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { SPACING, useTheme } from '../../ui/theme';
import { useTrails } from '../downloads/use-trails';
import { CatalogPlaceholder } from '../trails/catalog-placeholder';
import { ExploreMap } from './explore-map';
import { NearbyList } from './nearby-list';
import { listPlaces } from './places';
import { SearchResults } from './search-results';
import { useSearchIndex } from './use-search-index';

const MAX_QUERY_LENGTH = 100;
/** From this window width, the list is beside the map instead of below it. */
const MIN_SIDE_BY_SIDE_WIDTH = 560;
/** A shorter window, at 100% text, has room for only the map or only the list. */
const MIN_STACKED_HEIGHT = 380;
const LIST_WIDTH_FRACTION = 0.42;
const MAX_LIST_WIDTH = 420;

export function ExploreScreen() {
  const { colors, textScale } = useTheme();
  const { formatMessage } = useTranslator();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const trails = useTrails();
  const places = useMemo(() => listPlaces(trails), [trails]);
  const searchIndex = useSearchIndex(places);
  const [query, setQuery] = useState('');
  const [isMapCollapsed, setIsMapCollapsed] = useState(false);
  const searchedQuery = useDeferredValue(query.trim());
  const title = formatMessage('tabs.explore');

  if (trails.length === 0) {
    return (
      <Screen title={title}>
        <CatalogPlaceholder />
      </Screen>
    );
  }

  const isSideBySide = windowWidth >= MIN_SIDE_BY_SIDE_WIDTH;
  const listWidth = Math.min(windowWidth * LIST_WIDTH_FRACTION, MAX_LIST_WIDTH);
  const columnStyle = isSideBySide && { width: listWidth };
  const mapStyle = isSideBySide ? [styles.sideMap, { left: listWidth }] : styles.stackedMap;
  const isMapHidden = !isSideBySide && (isMapCollapsed || searchedQuery !== '');
  const isListHidden = !isSideBySide && !isMapHidden && windowHeight < MIN_STACKED_HEIGHT * textScale;
  return (
    <Screen title={title} isScrollable={false}>
      <View style={[styles.searchBar, columnStyle]}>
        <View style={styles.fill}>
          <TextField
            isLabelInline
            role="searchbox"
            label={formatMessage('explore.search')}
            placeholder={formatMessage('explore.searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
            maxLength={MAX_QUERY_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
          />
        </View>
        {query !== '' && (
          <IconButton icon={X} label={formatMessage('explore.clearSearch')} onPress={() => setQuery('')} />
        )}
        {query === '' && !isSideBySide && (
          <IconButton
            icon={isMapCollapsed ? MapIcon : List}
            label={formatMessage(isMapCollapsed ? 'explore.showMap' : 'explore.showList')}
            onPress={() => setIsMapCollapsed(!isMapCollapsed)}
          />
        )}
      </View>
      {/* A hidden map stays mounted, so that it keeps its camera. */}
      <View style={[mapStyle, { borderColor: colors.divider }, isMapHidden && styles.hidden]}>
        <ExploreMap trails={trails} places={places} />
      </View>
      <View style={[styles.fill, columnStyle, isListHidden && styles.hidden]}>
        {searchedQuery === '' ? (
          <NearbyList places={places} />
        ) : (
          <SearchResults index={searchIndex} query={searchedQuery} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.margin,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.md,
  },
  stackedMap: { flexGrow: 1.25, flexShrink: 1, overflow: 'hidden', borderTopWidth: 1, borderBottomWidth: 1 },
  sideMap: {
    position: 'absolute',
    overflow: 'hidden',
    top: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
    borderLeftWidth: 1,
  },
});
