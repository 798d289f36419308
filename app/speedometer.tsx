export { SpeedometerScreen as default } from '@/pages/SpeedometerScreen';
