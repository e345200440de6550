import { TranscriptScreen } from '../../../features/trails/transcript-screen';
import { createTrailRoute } from '../../../features/trails/trail-route';

export default createTrailRoute(TranscriptScreen);
