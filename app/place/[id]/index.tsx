export { PlaceScreen as default } from '@/pages/PlaceScreen';
