import { ListenScreen } from '../../../features/listen/listen-screen';
import { createTrailRoute } from '../../../features/trails/trail-route';

export default createTrailRoute(ListenScreen);
