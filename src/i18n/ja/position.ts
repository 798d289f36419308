/** The state of the position, in Japanese. */
import type { positionStrings as english } from '../en/position';

export const positionStrings: typeof english = {
  gps: {
    none: '位置情報なし',
    waiting: 'GPSを待機中',
    good: 'GPS',
    weak: 'GPSが弱い',
    approximate: 'おおよそ',
    lost: '信号なし',
    old: (age) => `${age}前の位置`,
    hints: {
      waiting: 'まだ測位できません。空の見える所に端末を置いてください。',
      approximate: '数値はおおよそです。空の見える所に端末を置いてください。',
      lost: 'GPSの信号がありません。空の見える所に端末を置いてください。',
      old: '古い位置からの数値です。空の見える所に端末を置いてください。',
    },
  },
  access: {
    denied: '位置情報が許可されていないため、距離を表示できません。',
    off: 'この端末の位置情報がオフになっています。',
    approximate: '正確な位置情報がオフです。距離が大きくずれることがあります。',
    remedies: { denied: '位置情報の設定', off: 'オンにする', approximate: '正確な位置情報を使う' },
    inBrowser: 'ブラウザのサイト設定で位置情報を許可してください。',
  },
  fix: {
    waiting: 'GPSを待機中…',
    noneTitle: '現在地が不明です',
    none: 'まだ測位できていません。空の見える場所でやり直してください。',
    poor: (accuracy) => `この位置には±${accuracy}の誤差があります。`,
    old: (age) => `ここでは測位できません。最後の位置は${age}前のものです。`,
    oldTitle: '最後の位置を使いますか？',
    useLast: (age) => `${age}前の位置を使う`,
    useOld: '使う',
    accuracy: (accuracy) => `誤差 ±${accuracy}`,
  },
};
