export { SettingsScreen as default } from '@/pages/SettingsScreen';
