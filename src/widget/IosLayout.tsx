/** The widget as SwiftUI views. The layout is compiled to a string, so it can use only its arguments and @expo/ui. */
import type * as Views from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { PALETTES } from '@/theme/palette';

import type { WidgetContent } from './content';
import { widgetName } from './identity.json';

// The widget's runtime has these as globals. Importing them would only add 0.1 MB to the app.
declare const { HStack, Link, Spacer, Text, VStack }: typeof Views;
declare const {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  widgetURL,
}: typeof Modifiers;

/** Both are absent in the widget gallery's preview. */
interface IosLayoutProps {
  content?: WidgetContent;
  palettes?: typeof PALETTES;
}

function IosLayout({ content, palettes }: IosLayoutProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  if (!content || !palettes) return <Text modifiers={[containerBackground('clear', 'widget')]}>--</Text>;

  const palette = environment.colorScheme === 'dark' ? palettes.dark : palettes.light;
  const small = [font({ size: 12 }), foregroundStyle(palette.second), lineLimit(1)];
  return (
    <VStack
      alignment="leading"
      spacing={8}
      modifiers={[containerBackground(palette.page, 'widget'), widgetURL(content.link)]}
    >
      <Link destination={content.link}>
        <HStack>
          <Text modifiers={[font({ size: 14, weight: 'semibold' }), foregroundStyle(palette.accent)]}>
            {content.title}
          </Text>
          <Spacer />
          <Text modifiers={small}>{content.asOf}</Text>
        </HStack>
      </Link>
      {content.rows.length === 0 && (
        <Text modifiers={[font({ size: 12 }), foregroundStyle(palette.second)]}>{content.hint}</Text>
      )}
      {content.rows.map((row) => (
        <Link key={row.link} destination={row.link}>
          <HStack>
            <Text modifiers={[font({ size: 14 }), foregroundStyle(palette.ink), lineLimit(1)]}>
              {row.name}
            </Text>
            <Spacer />
            <Text
              modifiers={[
                font({ size: 16, weight: 'bold' }),
                foregroundStyle(palette.ink),
                layoutPriority(1),
              ]}
            >
              {row.distance}
            </Text>
            <Text modifiers={small.concat(frame({ width: 40, alignment: 'trailing' }))}>{row.direction}</Text>
          </HStack>
        </Link>
      ))}
      <Spacer minLength={0} />
    </VStack>
  );
}

export const iosWidget = createWidget(widgetName, IosLayout);
