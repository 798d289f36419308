/** The search field of every list of places, and what stands in the list when nothing matches. */
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useColorMode, usePalette, useStrings } from '@/hooks/usePreferences';
import { BROWSER_TEXT_SCALE } from '@/theme/font';
import { corner, space, TOUCH, typeScale } from '@/theme/metrics';

import { IconOnlyButton } from './ActionButton';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  testID?: string;
  autoFocus?: boolean;
}

export function SearchField({ query, onChange, ...rest }: SearchFieldProps): ReactElement {
  const { search } = useStrings();
  const { ink, card, outline, faint } = usePalette();
  return (
    <View>
      <TextInput
        role="searchbox"
        aria-label={search.label}
        placeholder={search.label}
        placeholderTextColor={faint}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        returnKeyType="search"
        keyboardAppearance={useColorMode()}
        style={[
          styles.input,
          query !== '' && styles.filled,
          { color: ink, backgroundColor: card, borderColor: outline },
        ]}
        {...rest}
      />
      <View style={[styles.end, styles.icon]}>
        <Icon name="search-outline" />
      </View>
      {query !== '' && (
        <IconOnlyButton
          label={search.clear}
          icon="close-circle"
          onPress={() => onChange('')}
          style={[styles.end, styles.clear]}
        />
      )}
    </View>
  );
}

export function NoMatches(): ReactElement {
  const { search } = useStrings();
  return <EmptyState icon="search-outline" title={search.noMatches} hint={search.noMatchesHint} />;
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH,
    paddingVertical: space.sm,
    paddingLeft: TOUCH - space.sm,
    paddingRight: space.inset,
    borderWidth: 1,
    borderRadius: corner.md,
    fontSize: typeScale.md * BROWSER_TEXT_SCALE,
  },
  filled: { paddingRight: TOUCH },
  end: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  icon: { left: space.inset, pointerEvents: 'none' },
  clear: { right: 0 },
});
