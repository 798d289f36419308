/** Finds a position by its address. */
import type { ReactElement } from 'react';

import { useStrings } from '@/hooks/usePreferences';
import { resolveAccess } from '@/stores/tracker';
import { isSamePoint } from '@/utils/format/coordinates';

import { ActionButton } from '../ui/ActionButton';
import { Field, ErrorText } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Panel';
import { AddressMatchRow } from './AddressMatchRow';
import type { FormPartProps } from './types';

export function AddressTab({ form: state, hasTried }: FormPartProps): ReactElement {
  const { draft, change, position, isAddressUnpicked, pickAddress } = state;
  const { form } = useStrings();
  const { search, start, clear } = state.addressSearch;
  const needsPick = hasTried && (!position || isAddressUnpicked);
  const run = (): Promise<void> => start(draft.query);
  const allow = { label: form.allow, onPress: () => resolveAccess().then(run) };

  return (
    <>
      <Field
        label={form.address}
        testID="input-address"
        value={draft.query}
        error={search.state === 'blank' ? form.typeAddress : needsPick ? form.pickAddress : null}
        onChangeText={(query) => {
          clear();
          change({ query });
        }}
        onSubmitEditing={run}
        returnKeyType="search"
        autoCorrect={false}
      />
      <ActionButton
        label={search.state === 'searching' ? form.searching : form.search}
        icon="search-outline"
        emphasis="tinted"
        testID="search-address"
        onPress={run}
      />
      {search.state === 'failed' && (
        <Notice
          text={form.failures[search.failure]}
          action={search.failure === 'permission' ? allow : undefined}
        />
      )}
      {search.state === 'found' && search.matches.length === 0 && <ErrorText>{form.noMatches}</ErrorText>}
      {search.state === 'found' && search.matches.length > 0 && (
        <Section title={form.matches}>
          {search.matches.map((match, index) => (
            <AddressMatchRow
              key={index}
              match={match}
              hasTwin={search.matches.some(
                (other) => other.label === match.label && !isSamePoint(other, match),
              )}
              isChecked={position !== null && isSamePoint(position.location, match)}
              onPress={() => pickAddress(match)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
