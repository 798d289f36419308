/** The widget as Android views. The library calls this as a plain function, so it can use no hooks. */
import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { corner, space, typeScale } from '@/theme/metrics';
import type { Palette } from '@/theme/palette';

import type { WidgetContent } from './content';

interface AndroidLayoutProps {
  content: WidgetContent;
  palette: Palette;
}

const LINE = {
  flexDirection: 'row',
  alignItems: 'center',
  width: 'match_parent',
  paddingHorizontal: space.md,
} as const;

export function AndroidLayout({ content, palette }: AndroidLayoutProps): ReactElement {
  const { title, asOf, link, rows, hint } = content;
  const small = { fontSize: typeScale.xs, color: palette.second };
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        backgroundColor: palette.page,
        borderRadius: corner.xl,
      }}
    >
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: link }}
        accessibilityLabel={`${title}, ${asOf}`}
        style={{ ...LINE, justifyContent: 'space-between', paddingVertical: space.sm }}
      >
        <TextWidget
          text={title}
          style={{ fontSize: typeScale.sm, fontWeight: '600', color: palette.accent }}
        />
        <TextWidget text={asOf} maxLines={1} style={small} />
      </FlexWidget>
      {rows.length === 0 && <TextWidget text={hint} style={{ ...small, paddingHorizontal: space.md }} />}
      {rows.map((row) => (
        <FlexWidget
          key={row.link}
          clickAction="OPEN_URI"
          clickActionData={{ uri: row.link }}
          accessibilityLabel={`${row.name}, ${row.distance}, ${row.direction}`}
          style={{ ...LINE, flex: 1, borderTopWidth: 1, borderTopColor: palette.rule }}
        >
          <FlexWidget style={{ flex: 1, width: 0 }}>
            <TextWidget
              text={row.name}
              maxLines={1}
              truncate="END"
              style={{ fontSize: typeScale.sm, color: palette.ink }}
            />
          </FlexWidget>
          <TextWidget
            text={row.distance}
            style={{ fontSize: typeScale.md, fontWeight: 'bold', color: palette.ink, marginLeft: space.sm }}
          />
          <TextWidget
            text={row.direction}
            maxLines={1}
            style={{ ...small, width: space.xxl, textAlign: 'right' }}
          />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
