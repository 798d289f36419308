/** The speedometer, in Japanese. */
import type { speedStrings as english } from '../en/speed';

export const speedStrings: typeof english = {
  speed: {
    title: 'スピードメーター',
    max: '最高',
    average: '平均',
    distance: '距離',
    moving: '移動時間',
    reset: 'リセット',
    undo: 'リセットを取り消す',
    warn: '速度警告',
    warnAt: (limit) => `警告 ${limit}`,
    warnTitle: '速度警告',
    warnHint: 'この速度を超えると数字が赤くなり、1回振動します。',
    speak: '音声でも知らせる',
    spokenWarning: (limit) => `時速${limit}を超えています`,
    away: (time) => `バックグラウンドの${time}は直線で計算`,
    warnOff: 'オフにする',
    open: 'スピードメーターを開きます',
    lower: (step) => `${step}下げる`,
    higher: (step) => `${step}上げる`,
    over: '速度超過',
    mirror: '反転',
    leaveMirror: '反転表示を終了',
    spoken: (speed, unit) => `時速${speed}${unit}`,
    spokenUnknown: '速度は不明',
  },
};
