import { common } from './common';
import { downloads } from './downloads';
import { explore } from './explore';
import { map } from './map';
import { narration } from './narration';
import { onboarding } from './onboarding';
import { postcards } from './postcards';
import { settings } from './settings';
import { trails } from './trails';
import { walk } from './walk';

export const en = {
  ...common,
  ...downloads,
  ...explore,
  ...map,
  ...narration,
  ...onboarding,
  ...postcards,
  ...settings,
  ...trails,
  ...walk,
};
