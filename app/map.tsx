export { MapScreen as default } from '@/pages/MapScreen';
