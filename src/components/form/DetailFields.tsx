/** What every tab asks for: name, note, icon and where the place is shown. */
import type { ReactElement, Ref } from 'react';
import { type TextInput, View } from 'react-native';

import { useStrings } from '@/hooks/usePreferences';
import { CATEGORIES } from '@/types/place';
import { countCharacters, NAME_LIMIT, nameProblem, NOTE_LIMIT, noteProblem } from '@/utils/places/details';

import { CATEGORY_ICONS } from '../places/icons';
import { Field } from '../ui/Field';
import { Options } from '../ui/Options';
import { Section } from '../ui/Panel';
import { CheckRow } from '../ui/CheckRow';
import type { FormPartProps } from './types';

interface DetailFieldsProps extends FormPartProps {
  nameRef: Ref<TextInput>;
  noteRef: Ref<TextInput>;
}

export function DetailFields({
  form: { draft, change, details, name, isNameSuggested },
  hasTried,
  nameRef,
  noteRef,
}: DetailFieldsProps): ReactElement {
  const { form, categories } = useStrings();
  const nameFault = nameProblem(details.name);
  const nameErrors = {
    missing: hasTried ? form.nameMissing : null,
    tooLong: form.tooLong(countCharacters(details.name), NAME_LIMIT),
  };
  return (
    <>
      <Field
        ref={nameRef}
        label={form.name}
        testID="input-name"
        value={name}
        selectTextOnFocus={isNameSuggested}
        error={nameFault && nameErrors[nameFault]}
        onChangeText={(typed) => change({ name: typed })}
        returnKeyType="done"
      />
      <Field
        ref={noteRef}
        label={form.note}
        testID="input-note"
        value={draft.note}
        error={noteProblem(details.note) && form.tooLong(countCharacters(details.note ?? ''), NOTE_LIMIT)}
        onChangeText={(note) => change({ note })}
        multiline
      />
      <Section title={form.category}>
        <Options
          label={form.category}
          values={CATEGORIES}
          names={categories}
          icons={CATEGORY_ICONS}
          minWidth={70}
          chosen={details.category}
          onChoose={(category) => change({ category })}
        />
      </Section>
      <View>
        {(['showOnMain', 'showOnWidget'] as const).map((flag) => (
          <CheckRow
            key={flag}
            label={form[flag]}
            isChecked={draft[flag]}
            onPress={() => change({ [flag]: !draft[flag] })}
          />
        ))}
      </View>
    </>
  );
}
