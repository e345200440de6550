import type { Canvas } from '../canvas';
import type { FeatureAttributes } from '../map-data';
import type { Point } from '../plane-geometry';
import { isVisibleAtScale, LABEL_STYLES, type LabelStyle } from '../style';
import type { LabelLayout } from './label-layouts';
import { canDrawText } from './text';

export interface LabelText {
  names: string[];
  style: LabelStyle;
}

export interface LabelCandidate extends LabelText {
  /** The feature's linear size in canvas units. Within one priority, larger features are labelled first. */
  size: number;
  /** The position of the style's symbol. */
  anchor?: Point;
  layouts: Iterable<LabelLayout>;
}

export function getLabelText(
  feature: FeatureAttributes<keyof typeof LABEL_STYLES>,
  canvas: Canvas,
): LabelText | null {
  const style = LABEL_STYLES[feature.kind];
  if (!style || !isVisibleAtScale(style, canvas.metresPerUnit)) return null;
  const names = feature.names.filter((name) => canDrawText(name, style));
  return names.length > 0 ? { names, style } : null;
}
