/** Place detail, in Japanese. */
import type { detailStrings as english } from '../en/detail';

export const detailStrings: typeof english = {
  detail: {
    title: '場所',
    eta: '所要時間',
    arrival: '到着',
    bearing: '方位',
    travel: '道のり',
    estimated: '推定',
    navigate: 'ナビを開く',
    routeEstimate: '車のルートを見積もる',
    edit: '編集',
    markVisited: '訪問を記録',
    undoVisit: '訪問を取り消す',
    setDestination: '目的地にする',
    clearDestination: '目的地を解除',
    share: '共有',
    noShareSheet: 'ここでは共有できません。代わりにコピーしてください。',
    coordinates: '座標',
    note: 'メモ',
    visits: '訪問',
    neverVisited: 'まだ訪問していません',
    visited: (count, when) => `${count}回・最終 ${when}`,
    copy: 'コピー',
    copied: 'コピー済み',
    copyFailed: 'コピーできませんでした。テキストを選択してコピーしてください。',
    noNavigator: 'この場所を開けるナビアプリがありません',
    goneTitle: 'この場所は保存されていません',
    goneHint: '削除された可能性があります。',
  },
};
