/** Takes the position where the user stands. */
import type { ReactElement } from 'react';

import { usePositionCapture } from '@/hooks/usePositionCapture';
import { useSetting, useStrings } from '@/hooks/usePreferences';
import { ask } from '@/stores/question';
import { formatShort } from '@/utils/format/distance';

import { AccessNotice } from '../position/AccessNotice';
import { AwaitingFix } from '../position/AwaitingFix';
import { ActionButton } from '../ui/ActionButton';
import { ErrorText } from '../ui/Field';
import type { FormPartProps } from './types';

export function CurrentTab({ form: { position, setPosition }, hasTried }: FormPartProps): ReactElement {
  const { form, fix: words, common } = useStrings();
  const unit = useSetting('unit');
  const { isWaiting, take, takeLast, cancel } = usePositionCapture();

  async function takePosition(): Promise<void> {
    const taken = await take();
    if (!taken) return;
    const { fix, wasChosen, ageWarning, accuracyWarning } = taken;
    if (
      ageWarning &&
      !wasChosen &&
      !(await ask({ title: words.oldTitle, body: ageWarning, confirm: words.useOld, cancel: common.cancel }))
    )
      return;
    const accuracyM = accuracyWarning ? null : fix.accuracyM;
    setPosition({
      location: { lat: fix.lat, lon: fix.lon, source: 'current', address: null },
      accuracy: accuracyM === null ? undefined : words.accuracy(formatShort(accuracyM, unit)),
      warning: [ageWarning, accuracyWarning].filter(Boolean).join(' ') || undefined,
    });
  }

  return (
    <>
      <AccessNotice />
      {isWaiting ? (
        <AwaitingFix onCancel={cancel} onUseLast={takeLast} />
      ) : (
        <ActionButton
          label={form.takeFix}
          icon="locate-outline"
          emphasis="tinted"
          testID="take-position"
          onPress={takePosition}
        />
      )}
      {hasTried && !position && <ErrorText>{form.needFix}</ErrorText>}
    </>
  );
}
