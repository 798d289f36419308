/** The list and the car, in Japanese. */
import type { listStrings as english } from '../en/list';

export const listStrings: typeof english = {
  list: {
    title: '場所',
    add: '場所を追加',
    mode: '移動手段',
    emptyTitle: 'まだ場所がありません',
    emptyHint: '場所を追加するか駐車位置を保存すると、距離と方向が表示されます。',
    hiddenTitle: 'すべての場所が非表示です',
    hiddenHint: 'この画面に表示する場所を選んでください。',
    northUp: '矢印は北が上',
    road: '道路',
    onFoot: '徒歩',
    arriving: (clock) => `${clock}に到着`,
    oldPosition: '古い位置から計算',
    approximate: 'おおよそ',
    changeOrder: '並び順を変更します',
    noDistance: '距離は不明',
  },
  car: {
    name: '駐車位置',
    earlierPrefix: '以前の',
    park: 'ここに駐車',
    parkAgain: '駐車',
    find: '車を探す',
    parked: (age) => (age ? `${age}前に駐車` : 'たった今駐車'),
    replaceTitle: '保存済みの駐車位置を置き換えますか？',
    replace: '置き換える',
    doubtTitle: 'この駐車位置を保存しますか？',
  },
};
