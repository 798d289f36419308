/** The destination card, in Japanese. */
import type { destinationStrings as english } from '../en/destination';

export const destinationStrings: typeof english = {
  destination: {
    choose: '目的地を選ぶ',
    change: '目的地を変更します',
    none: '目的地なし',
    marked: '目的地',
    bases: {
      formula: (time) => time,
      pace: (time) => `今のペースで${time}`,
      before: (time) => `いつも通りなら${time}`,
      road: (time) => `道路で${time}`,
    },
    verdicts: {
      early: (clock, gap) => `${clock}より${gap}早い`,
      close: (clock) => `${clock}にぎりぎり`,
      late: (clock, gap) => `${clock}より${gap}遅れ`,
    },
    arriveBy: (clock) => `${clock}までに到着`,
    leaveBy: (clock) => `${clock}までに出発`,
    leaveNow: '今すぐ出発',
    dropTitle: '目的地を変更しますか？',
    dropBody: 'コンパスは目的地を指します。変更すると、設定した到着期限は解除されます。',
    drop: '変更',
    plan: '到着期限と航続距離',
    deadline: '到着期限',
    setDeadline: '時刻を設定',
    deadlineOff: '期限なし',
    earlier: (time) => `${time}早める`,
    later: (time) => `${time}遅らせる`,
  },
  range: {
    title: '航続距離',
    left: (amount) => `航続 ${amount}`,
    hint: '車両のメーターに合わせます。走った分だけ減ります。',
    set: '航続距離を設定',
    off: '設定なし',
    less: (amount) => `${amount}減らす`,
    more: (amount) => `${amount}増やす`,
    verdicts: { in: '航続圏内', tight: '余裕なし', out: '航続圏外' },
    tight: '航続に余裕なし',
    confirm: (amount) => `メーターも${amount}なら確定`,
  },
};
