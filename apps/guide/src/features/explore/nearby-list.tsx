import { selectText } from '@trails/content';
import { useTranslator } from '../../i18n/language-context';
import { Text } from '../../ui/text';
import { LocationPrompt } from '../location/location-prompt';
import { useCurrentFix } from '../location/use-current-fix';
import { useHasLocation } from '../location/use-has-location';
import { PlaceList, PlaceRow } from './place-list';
import { findNearbyPlaces, NEARBY_RADIUS_M, type Place } from './places';

/** The places near the user, or without a location the prompt to enable it. */
export function NearbyList({ places }: { places: Place[] }) {
  const { formatMessage, formatDistance, language } = useTranslator();
  const hasLocation = useHasLocation();
  const fix = useCurrentFix();
  const { nearby = [], nearest } = fix ? findNearbyPlaces(places, fix) : {};
  const isNothingNearby = nearby.length === 0 && nearest !== undefined;

  const header = (
    <>
      <LocationPrompt />
      {hasLocation && (
        <Text variant="subheading" headingLevel={2}>
          {formatMessage('explore.nearby')}
        </Text>
      )}
      {hasLocation && !fix && (
        <Text variant="caption" color="textMuted">
          {formatMessage('explore.locating')}
        </Text>
      )}
      {isNothingNearby && (
        <Text variant="caption" color="textMuted">
          {formatMessage('explore.nothingNearby', { distance: formatDistance(NEARBY_RADIUS_M) })}
        </Text>
      )}
    </>
  );

  return (
    <PlaceList
      header={header}
      places={isNothingNearby ? [nearest] : nearby}
      renderPlace={({ trail, point, distanceM }) => (
        <PlaceRow
          trail={trail}
          point={point}
          detail={`${formatDistance(distanceM)} · ${selectText(trail.title, language)}`}
        />
      )}
    />
  );
}
