export { AppFrame as default } from '@/pages/AppFrame';
export { CrashScreen as ErrorBoundary } from '@/pages/CrashScreen';

/** A cold link has the list beneath it. */
export const unstable_settings = { anchor: 'index' };
