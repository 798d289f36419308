export { AboutScreen as default } from '@/pages/AboutScreen';
