/** Hands the content to the launcher. Null in a build without the native module, such as Expo Go. */
import { TurboModuleRegistry } from 'react-native';

import type { WidgetHost } from './content';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws on import without the module
const load = (): typeof import('./androidWidget') => require('./androidWidget');
const widget = TurboModuleRegistry.get('AndroidWidget') ? load() : null;

// At import, since a periodic refresh runs the bundle with no screen.
widget?.answerSystemRefreshes();

export const showOnHomeScreen: WidgetHost | null = widget?.redraw ?? null;
