/** Importing and exporting places, in Japanese. */
import type { ImportProblem } from '@/types/gpx';

import type { transferStrings as english } from '../en/transfer';

const some = (count: number): string => `${count.toLocaleString('ja')}件`;

function lines(routes: number, tracks: number): string {
  return [routes > 0 && `ルート${some(routes)}`, tracks > 0 && `トラック${some(tracks)}`]
    .filter(Boolean)
    .join('と');
}

function problem(cause: ImportProblem): string {
  switch (cause.kind) {
    case 'tooLarge':
      return 'ファイルが25 MBを超えています。トラックを除くか、分割して書き出してください。';
    case 'empty':
      return 'ファイルが空です。';
    case 'zip':
      return 'これはGPXではなく圧縮ファイル（zip、KMZ、gzip）です。展開して、中のGPXファイルを選んでください。';
    case 'kml':
      return 'これはGPXではなくKMLファイルです。GPX形式で書き出してください。';
    case 'notGpx':
      return 'これはGPXファイルではありません。';
    case 'cutShort':
      return 'ファイルが途中で切れています。もう一度ダウンロードするか、書き出してください。';
    case 'malformed':
      return `ファイルが壊れています。${cause.line}行目でタグの対応が合いません。もう一度書き出してください。`;
    case 'unknownEncoding':
      return `文字コード${cause.encoding}は読み込めません。UTF-8で保存してください。`;
    case 'wrongEncoding':
      return `ファイルに、文字コード${cause.encoding}として読めない文字があります。UTF-8で書き出してください。`;
    case 'tooManyPlaces':
      return `新しい場所が多すぎます。保存できるのは2,000件までで、残りは${some(cause.room)}です。`;
    case 'tooMuchText':
      return '保存できる容量（1.8 MB）を超えます。場所を削除するか、読み込む件数を減らしてください。';
    case 'unreadable':
      return 'ファイルを開けませんでした。クラウド上にある場合は、先にダウンロードしてください。';
  }
}

export const transferStrings: typeof english = {
  transfer: {
    title: '場所',
    import: 'GPXファイルを読み込む',
    export: 'GPXで書き出す',
    reading: 'ファイルを読み込み中',
    previewTitle: (count) =>
      count > 0 ? `${some(count)}の場所を追加しますか？` : '追加する場所はありません',
    add: '追加',
    toAdd: (count) => `追加する場所：${some(count)}`,
    remarks: {
      alreadySaved: (count) => `保存済みのためスキップ：${some(count)}`,
      repeated: (count) => `ファイル内の重複のためスキップ：${some(count)}`,
      noPosition: (count) => `位置がない（空欄または0, 0）ため除外：${some(count)}`,
      badPosition: (count) => `緯度または経度が正しくないため除外：${some(count)}`,
      nameShortened: (count) => `名前を40文字に短縮（元の名前はメモに保存）：${some(count)}`,
      noteShortened: (count) => `メモを200文字に短縮：${some(count)}`,
      detailsLost: (count) => `壊れた項目を初期値にして追加：${some(count)}`,
      secondCar: (count) => `駐車位置はすでにあるため、通常の場所として追加：${some(count)}`,
    },
    names: (names, hasMore) => `${names.join('、')}${hasMore ? ' など' : ''}`,
    linesLeftOut: (routes, tracks) => `ファイル内の${lines(routes, tracks)}は読み込みません。`,
    noWaypoints: (routes, tracks) =>
      routes + tracks > 0
        ? `このファイルには${lines(routes, tracks)}があり、ウェイポイントはありません。`
        : 'このファイルにウェイポイントはありません。',
    added: (count) => `${some(count)}の場所を追加しました`,
    undo: '元に戻す',
    importFailed: '読み込めませんでした',
    problem,
    exportFailed: '書き出せませんでした',
    notLoaded: '保存した場所をまだ読み込めていません。一覧に表示されてから、もう一度お試しください。',
    noPlaces: '書き出す場所がまだありません。',
    notShared: 'ファイルを作成または共有できませんでした。空き容量を増やして、もう一度お試しください。',
  },
};
