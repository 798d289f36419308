/** The compass, in Japanese. */
import type { compassStrings as english } from '../en/compass';

export const compassStrings: typeof english = {
  compass: {
    title: 'コンパス',
    missing: 'この端末ではコンパスを利用できません',
    missingHint: '北が上です。移動中は進行方向に合わせます。',
    calibrate: '端末を8の字に動かして、コンパスを調整してください。',
    flat: '端末を水平に持ってください。',
    magnetic: '端末を水平に持ってください。磁北が基準です。',
    course: '進行方向に合わせています。',
    north: '北',
  },
};
