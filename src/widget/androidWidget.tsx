/** Draws the Android widget: when the app has news, and when the system asks. */
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { PALETTES } from '@/theme/palette';

import { AndroidLayout } from './AndroidLayout';
import type { WidgetContent } from './content';
import { widgetName } from './identity.json';
import { storedWidgetContent } from './storedContent';

function bothColorModes(content: WidgetContent): WidgetRepresentation {
  return {
    light: <AndroidLayout content={content} palette={PALETTES.light} />,
    dark: <AndroidLayout content={content} palette={PALETTES.dark} />,
  };
}

export function redraw(content: WidgetContent): Promise<void> {
  return requestWidgetUpdate({ widgetName, renderWidget: () => bothColorModes(content) });
}

export function answerSystemRefreshes(): void {
  registerWidgetTaskHandler(async ({ renderWidget }) => {
    // When storage cannot be read, the widget keeps its last picture.
    const content = await storedWidgetContent().catch(() => null);
    if (content) renderWidget(bothColorModes(content));
  });
}
