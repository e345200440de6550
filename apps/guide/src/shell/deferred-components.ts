import { ListenScreen } from '../features/listen/listen-screen';
import { TrailDetailScreen } from '../features/trails/trail-detail-screen';
import { createTrailRoute } from '../features/trails/trail-route';
import { TranscriptScreen } from '../features/trails/transcript-screen';

// Everything that onboarding and Trails do not need. It is one chunk, because Metro moves the modules that
// two chunks share into the first download.

export { ExploreScreen } from '../features/explore/explore-screen';
export { PostcardEditorScreen } from '../features/postcards/postcard-editor-screen';
export { PostcardScreen } from '../features/postcards/postcard-screen';
export { PostcardsScreen } from '../features/postcards/postcards-screen';
export { AboutScreen } from '../features/settings/about-screen';
export { SettingsScreen } from '../features/settings/settings-screen';
export { PointLinkScreen } from '../features/trails/point-link-screen';
export { WalkScreen } from '../features/walk/walk-screen';
export { WalkSummaryScreen } from '../features/walk/walk-summary-screen';
export { AppOverlays } from './app-overlays';
export { NarrationBar } from './narration-bar';

export const ListenRoute = createTrailRoute(ListenScreen);
export const TrailDetailRoute = createTrailRoute(TrailDetailScreen);
export const TranscriptRoute = createTrailRoute(TranscriptScreen);
