/** The compass, in Japanese. */
import type { compassStrings as english } from '../en/compass';

export const compassStrings: typeof english = {
  compass: {
    title: 'コンパス',
    missing: 'この端末ではコンパスを利用できません',
    failed: 'コンパスが停止しました。磁石や金属から離れてください。',
    unknownRotation: '画面の向きがわかりません。一度画面を回転させてください。',
    needsLocation: '位置情報がないため、方角を表示できません。',
    northUp: '向きにかかわらず北が上です。数秒間まっすぐ歩くと、進行方向に合わせます。',
    calibrate: '端末を8の字に動かして、コンパスを調整してください。',
    flat: '端末を水平に持ってください。',
    magnetic: '端末を水平に持ってください。磁北が基準です。',
    course: '進行方向に合わせています。',
    north: '北',
  },
};
