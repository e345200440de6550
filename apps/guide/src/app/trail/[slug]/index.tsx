import { TrailDetailScreen } from '../../../features/trails/trail-detail-screen';
import { createTrailRoute } from '../../../features/trails/trail-route';

export default createTrailRoute(TrailDetailScreen);
