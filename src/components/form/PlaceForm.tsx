/** The form of both Add place and Edit place. */
import { type ReactElement, useRef, useState } from 'react';
import type { ScrollView, TextInput } from 'react-native';

import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { FormStart } from '@/hooks/useFormPosition';
import { usePlaceForm } from '@/hooks/usePlaceForm';
import { useStrings } from '@/hooks/usePreferences';
import { useListFullAlert } from '@/hooks/useListFullAlert';
import { removePlace } from '@/stores/places';
import { ask } from '@/stores/question';
import type { Place } from '@/types/place';
import { nameProblem } from '@/utils/places/details';
import { FORM_TABS } from '@/types/settings';

import { ActionButton } from '../ui/ActionButton';
import { BottomBar, ScrollColumn } from '../ui/ScrollColumn';
import { Options } from '../ui/Options';
import { GROW } from '../ui/Panel';
import { AddressTab } from './AddressTab';
import { CoordinatesTab } from './CoordinatesTab';
import { CurrentTab } from './CurrentTab';
import { DetailFields } from './DetailFields';
import { LocationPreview } from './LocationPreview';

const TABS = { address: AddressTab, coords: CoordinatesTab, current: CurrentTab };
const TAB_IDS = { address: 'tab-address', coords: 'tab-coordinates', current: 'tab-current' };

export function PlaceForm(start: FormStart): ReactElement {
  const { form: words, common } = useStrings();
  const form = usePlaceForm(start);
  const leave = useLeaveGuard(form.isDirty);
  const alertListFull = useListFullAlert();
  const [hasTried, setTried] = useState(false);
  const isSaved = useRef(false);
  const scroller = useRef<ScrollView>(null);
  const nameRef = useRef<TextInput>(null);
  const noteRef = useRef<TextInput>(null);
  const { place } = start;
  const Tab = TABS[form.tab];

  function showFirstError(): void {
    setTried(true);
    if (!form.position || form.isAddressUnpicked) scroller.current?.scrollTo({ y: 0 });
    else (nameProblem(form.details.name) ? nameRef : noteRef).current?.focus();
  }

  function save(): void {
    if (!form.save) return showFirstError();
    if (isSaved.current) return;
    isSaved.current = form.save();
    if (isSaved.current) leave();
    else alertListFull();
  }

  async function remove({ id, name }: Place): Promise<void> {
    const question = {
      title: words.deleteTitle(name),
      body: words.deleteBody,
      confirm: words.delete,
      cancel: common.cancel,
    };
    if (!(await ask({ ...question, isDestructive: true }))) return;
    removePlace(id);
    leave();
  }

  return (
    <>
      <ScrollColumn ref={scroller}>
        <Options
          isTabs
          label={words.how}
          values={FORM_TABS}
          names={words.tabs}
          testIDs={TAB_IDS}
          minWidth={96}
          chosen={form.tab}
          onChoose={form.setTab}
        />
        <Tab form={form} hasTried={hasTried} />
        {form.position && <LocationPreview position={form.position} />}
        <DetailFields form={form} hasTried={hasTried} nameRef={nameRef} noteRef={noteRef} />
      </ScrollColumn>
      <BottomBar>
        {place && (
          <ActionButton
            label={words.delete}
            icon="trash-outline"
            testID="delete-place"
            onPress={() => remove(place)}
          />
        )}
        {/* It stores once, and a press right after a mended field must count. */}
        <ActionButton
          label={common.save}
          emphasis="filled"
          testID="save-place"
          isRepeatable
          onPress={save}
          style={GROW}
        />
      </BottomBar>
    </>
  );
}
