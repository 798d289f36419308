/** Searching a list of places, in Japanese. */
import type { searchStrings as english } from '../en/search';

export const searchStrings: typeof english = {
  search: {
    label: '場所を検索',
    clear: '検索をクリア',
    noMatches: '一致する場所がありません',
    noMatchesHint: '名前、メモ、カテゴリの一部で検索してください。',
    more: (count) => `ほか${count.toLocaleString('ja')}件`,
  },
};
