export { PostcardScreen as default } from '../../features/postcards/postcard-screen';
