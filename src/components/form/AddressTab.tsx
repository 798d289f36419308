/** Finds a position by its address. */
import type { ReactElement } from 'react';

import { useAddressSearch } from '@/hooks/useAddressSearch';
import { useStrings } from '@/hooks/usePreferences';
import { resolveAccess } from '@/stores/tracker';

import { ActionButton } from '../ui/ActionButton';
import { Field, ErrorText } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Panel';
import { CheckRow } from '../ui/CheckRow';
import type { FormPartProps } from './types';

export function AddressTab({ form: { draft, change }, hasTried }: FormPartProps): ReactElement {
  const { form } = useStrings();
  const { search, start, clear } = useAddressSearch();
  const run = (): Promise<void> => start(draft.query);
  const allow = { label: form.allow, onPress: () => resolveAccess().then(run) };

  return (
    <>
      <Field
        label={form.address}
        testID="input-address"
        value={draft.query}
        error={
          search.state === 'blank' ? form.typeAddress : hasTried && !draft.address ? form.pickAddress : null
        }
        onChangeText={(query) => {
          clear();
          change({ query, address: null });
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
          {search.matches.map(({ label, lat, lon }, index) => (
            <CheckRow
              key={index}
              kind="radio"
              label={label}
              isChecked={draft.address?.lat === lat && draft.address.lon === lon}
              onPress={() => change({ address: { lat, lon, source: 'address', address: label } })}
            />
          ))}
        </Section>
      )}
    </>
  );
}
