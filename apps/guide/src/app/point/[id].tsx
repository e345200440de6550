export { PointLinkScreen as default } from '../../features/trails/point-link-screen';
