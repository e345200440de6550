import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useTrails } from '../downloads/use-trails';
import { findItem } from '../narration/narration-item';
import { useServices } from '../services';
import { NotFoundScreen } from './not-found-screen';

/** The target of a sign's or notification's link: opens the point's sheet over its trail. */
export function PointLinkScreen() {
  const { narration } = useServices();
  const { id } = useLocalSearchParams<{ id: string }>();
  const trails = useTrails();
  const item = useMemo(() => findItem(trails, id), [trails, id]);
  useEffect(() => {
    if (item) narration.openSheet(item);
  }, [item, narration]);
  return item ? <Redirect href={`/trail/${item.trail.slug}`} /> : <NotFoundScreen />;
}
