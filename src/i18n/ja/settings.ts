/** Settings and Display settings, in Japanese. */
import type { settingsStrings as english } from '../en/settings';

export const settingsStrings: typeof english = {
  settings: {
    title: '設定',
    unit: '単位',
    speeds: '所要時間の計算に使う速度',
    speedRange: (min, max, unit) => `${min}〜${max} ${unit}で入力してください。`,
    appearance: 'テーマ',
    appearances: { system: '自動', light: 'ライト', dark: 'ダーク' },
    language: '言語',
    languages: { system: '自動', en: 'English', ja: '日本語' },
  },
  display: {
    title: '表示設定',
    surfaces: { main: 'メイン画面', widget: 'ウィジェット' },
    order: '並び順',
    shown: '表示する場所',
    widgetHint: 'ウィジェットには、選んだ場所のうち最初の4件が表示されます。',
    move: (name) => `${name}を移動`,
    up: '上へ移動',
    down: '下へ移動',
    top: (name) => `${name}を先頭へ移動`,
    page: (first, last, count) => `${count}件中 ${first}〜${last}`,
    earlier: '前の場所',
    later: '次の場所',
    more: (count) => `続きの${count.toLocaleString('ja')}件`,
    matches: (count) => `${count.toLocaleString('ja')}件が一致`,
    showMatches: 'まとめて表示',
    hideMatches: 'まとめて非表示',
    deleteMatches: 'まとめて削除',
    deleteTitle: (count) => `${count.toLocaleString('ja')}件の場所を削除しますか？`,
    deleteBody: (names) => `${names}\n\nこの操作は元に戻せません。`,
    delete: '削除',
  },
};
