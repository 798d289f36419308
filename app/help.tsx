export { HelpScreen as default } from '@/pages/HelpScreen';
