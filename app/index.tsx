export { PlacesScreen as default } from '@/pages/PlacesScreen';
