/** Takes the position where the user stands. */
import { type ReactElement, useState } from 'react';

import { usePositionCapture } from '@/hooks/usePositionCapture';
import { useSetting, useStrings } from '@/hooks/usePreferences';
import { ask } from '@/stores/question';
import { formatShort } from '@/utils/format/distance';

import { AccessNotice } from '../position/AccessNotice';
import { AwaitingFix } from '../position/AwaitingFix';
import { ActionButton } from '../ui/ActionButton';
import { ErrorText } from '../ui/Field';
import { Label } from '../ui/Label';
import type { FormPartProps } from './types';

export function CurrentTab({ form: { draft, change }, hasTried }: FormPartProps): ReactElement {
  const { form, fix: words, common } = useStrings();
  const unit = useSetting('unit');
  const { isWaiting, take, cancel } = usePositionCapture();
  const [note, setNote] = useState<{ text: string; isPoor: boolean } | null>(null);

  async function takePosition(): Promise<void> {
    const taken = await take();
    if (!taken) return;
    const { fix, ageWarning, accuracyWarning } = taken;
    if (
      ageWarning &&
      !(await ask({ title: words.oldTitle, body: ageWarning, confirm: words.useOld, cancel: common.cancel }))
    )
      return;
    change({ current: { lat: fix.lat, lon: fix.lon, source: 'current', address: null } });
    const text =
      accuracyWarning ?? (fix.accuracyM === null ? '' : words.accuracy(formatShort(fix.accuracyM, unit)));
    setNote({ text, isPoor: accuracyWarning !== null });
  }

  return (
    <>
      <AccessNotice />
      {isWaiting ? (
        <AwaitingFix onCancel={cancel} />
      ) : (
        <ActionButton
          label={form.takeFix}
          icon="locate-outline"
          emphasis="tinted"
          testID="take-position"
          onPress={takePosition}
        />
      )}
      {note && (
        <Label size="sm" weight="600" tone={note.isPoor ? 'caution' : 'good'}>
          {note.text}
        </Label>
      )}
      {hasTried && !draft.current && <ErrorText>{form.needFix}</ErrorText>}
    </>
  );
}
