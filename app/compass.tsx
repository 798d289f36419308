export { CompassScreen as default } from '@/pages/CompassScreen';
