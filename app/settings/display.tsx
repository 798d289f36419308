export { DisplayScreen as default } from '@/pages/DisplayScreen';
