/** Hands the content to WidgetKit. Null in a build without the native module, such as Expo Go. */
import { requireOptionalNativeModule } from 'expo';

import { PALETTES } from '@/theme/palette';

import type { WidgetHost } from './content';

export const showOnHomeScreen: WidgetHost | null = requireOptionalNativeModule('ExpoWidgets')
  ? async (content) => {
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws on import without the module
      const { iosWidget } = require('./IosLayout') as typeof import('./IosLayout');
      iosWidget.updateSnapshot({ content, palettes: PALETTES });
    }
  : null;
