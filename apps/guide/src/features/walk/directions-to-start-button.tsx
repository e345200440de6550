import { hasPosition, type Trail } from '@trails/content';
import { getRoutePositions } from '@trails/walk';
import Signpost from '@lucide/icons/icons/signpost';
import { useTranslator } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { useServices } from '../services';
import { useTask } from '../toasts/use-task';

export function DirectionsToStartButton({ trail }: { trail: Trail }) {
  const { mapApp } = useServices().ports;
  const { formatMessage } = useTranslator();
  const { runTask } = useTask('walk.directionsFailed');
  const start = getRoutePositions(trail)[0] ?? trail.points.find(hasPosition);
  if (!start) return null;
  return (
    <Button
      variant="secondary"
      icon={Signpost}
      label={formatMessage('walk.directionsToStart')}
      onPress={() => runTask(() => mapApp.openDirections(start))}
    />
  );
}
