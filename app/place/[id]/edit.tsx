export { EditPlaceScreen as default } from '@/pages/EditPlaceScreen';
