/** The map, in Japanese. */
import type { mapStrings as english } from '../en/map';

export const mapStrings: typeof english = {
  map: {
    title: '地図',
    hint: '長押しで場所を追加できます。',
    you: '現在地',
    plain: 'ピンのみ・北が上',
    cluster: (name, more) => `${name}ほか${more}件`,
    zoomIn: '拡大',
    zoomOut: '縮小',
    showAll: '全体を表示',
    showMe: '現在地を表示',
    scale: (length) => `縮尺: ${length}`,
    emptyTitle: '表示するものがありません',
    emptyHint: '保存した場所と現在地がここに表示されます。',
  },
};
