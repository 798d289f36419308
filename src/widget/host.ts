/** The web has no home screen. */
import type { WidgetHost } from './content';

export const showOnHomeScreen: WidgetHost | null = null;
