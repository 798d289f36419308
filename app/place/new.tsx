export { AddPlaceScreen as default } from '@/pages/AddPlaceScreen';
