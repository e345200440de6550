import type { Trail } from '@trails/content';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTrails } from '../downloads/use-trails';
import { NotFoundScreen } from './not-found-screen';

/** Wraps a trail's screen in a route that looks the trail up by the `slug` parameter. */
export function createTrailRoute(TrailScreen: ComponentType<{ trail: Trail }>): ComponentType {
  return function TrailRoute() {
    const { slug } = useLocalSearchParams<{ slug: string }>();
    const trail = useTrails().find((candidate) => candidate.slug === slug);
    return trail ? <TrailScreen key={trail.id} trail={trail} /> : <NotFoundScreen />;
  };
}
