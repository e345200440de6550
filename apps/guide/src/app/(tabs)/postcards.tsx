export { PostcardsScreen as default } from '../../features/postcards/postcards-screen';
