export { LostScreen as default } from '@/pages/LostScreen';
