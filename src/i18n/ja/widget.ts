/** The widget, in Japanese. */
import type { widgetStrings as english } from '../en/widget';

export const widgetStrings: typeof english = {
  widget: {
    empty: 'アプリで場所を追加すると、ここに表示されます。',
    noneChosen: '表示設定で、ウィジェットに出す場所を選んでください。',
    asOf: (when) => `${when} 時点`,
    noPosition: '位置情報なし',
  },
};
