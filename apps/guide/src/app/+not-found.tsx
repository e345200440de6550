export { NotFoundScreen as default } from '../features/trails/not-found-screen';
