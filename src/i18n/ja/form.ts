/** Add and Edit place, in Japanese. */
import type { formStrings as english } from '../en/form';

export const formStrings: typeof english = {
  form: {
    editTitle: '場所を編集',
    how: '位置の指定方法',
    tabs: { address: '住所', coords: '座標', current: '現在地' },
    address: '住所',
    search: '検索',
    searching: '検索中…',
    matches: '候補',
    noMatches: '見つかりません。住所をもっと詳しく入力してください',
    failures: {
      offline: '住所の検索には通信が必要です',
      permission: 'Androidで住所を検索するには、位置情報の許可が必要です。',
      unsupported: '住所の検索はスマートフォン版で使えます。ここでは座標か現在地を使ってください。',
    },
    allow: '許可',
    typeAddress: '検索する住所を入力してください。',
    pickAddress: '住所を検索して、候補を選んでください。',
    takeFix: '現在地を使う',
    needFix: '先に現在地を取得してください。',
    axes: { lat: '緯度', lon: '経度' },
    coordinatesHint:
      '十進数か度分秒で入力します。緯度と経度の組、地図のリンク、プラスコードも貼り付けられます。',
    problems: {
      missing: (axis) => `${axis}を入力してください。`,
      unreadable: () => '座標として読めません。例: 35.6586、35°39\'31"N',
      range: (axis, limit) => `${axis}は−${limit}から${limit}の範囲で入力してください。`,
      sixty: () => '分と秒は60未満にしてください。',
      signClash: () => '符号と方角が食い違っています。どちらか一方にしてください。',
      wrongAxis: () => '緯度にはNかS、経度にはEかWを使います。',
      ambiguous: () => '複数の読み方ができます。緯度と経度を別々の欄に入力してください。',
      tooLong: () => '長すぎます。座標かリンクだけを貼り付けてください。',
      swapped: () => '緯度は−90から90の範囲です。順序が逆かもしれません。緯度を先に書いてください。',
      lonFirst: () => 'この形式は経度が先の場合があります。緯度と経度を別々の欄に入力してください。',
      dash: () =>
        'ダッシュがマイナスか区切りか判断できません。消すか、数字に付けてください。例: 48.85, -2.29',
      secondsOrDecimals: () =>
        '末尾の数字は小数点が抜けているかもしれません。分の小数なら51.030、秒なら51\'30"と書いてください。',
      secondsOrSouth: () => '末尾のSが単位か南か判断できません。33°55\'12"Sのように記号で書いてください。',
      pairOrMinutes: () =>
        "緯度と経度の組か、度と分か判断できません。組ならコンマで区切り、分なら52°13.4'と書いてください。",
      foreignLetter: () => 'OやVなどの方角は言語によって意味が変わります。N、S、E、Wを使ってください。',
      several: () => '複数の位置が含まれています。1つだけ残してください。',
      link: () => 'このリンクからは位置を読み取れません。開いて座標をコピーしてください。',
      shortLink: () => '短縮リンクからは位置がわかりません。開いて座標をコピーしてください。',
      shortPlusCode: () =>
        '短いプラスコードには先頭の4文字が必要です。8FW4V75V+9Rのような完全なコードを使ってください。',
      badPlusCode: () => 'プラスコードが正しくありません。文字を確認してください。',
      grid: () => 'UTMなどのグリッド座標は読み取れません。緯度と経度を使ってください。',
      twoPositions: () =>
        'この欄に緯度と経度の両方があります。もう一方の欄を空にするか、片方だけ残してください。',
    },
    remarks: {
      centre: 'これはピンではなく、地図の表示範囲や区画の中心です。',
      minutes: '1つの欄の2つの数字を、度と分として読みました。',
      decimalComma: 'コンマを小数点として読みました。',
    },
    name: '名前',
    nameMissing: '名前を入力してください。',
    tooLong: (count, limit) => `${count}文字あります。上限は${limit}文字です。`,
    note: 'メモ（任意）',
    category: 'アイコン',
    showOnMain: 'メイン画面に表示',
    showOnWidget: 'ウィジェットに表示',
    delete: '削除',
    deleteTitle: (name) => `「${name}」を削除しますか？`,
    deleteBody: 'この操作は元に戻せません。',
    discardTitle: '変更を破棄しますか？',
    discard: '破棄',
    keepEditing: '編集を続ける',
  },
};
