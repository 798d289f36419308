/** Shows whatever `ask` is asking. */
import type { ReactElement } from 'react';

import { answer, useQuestionStore } from '@/stores/question';

import { ActionButton } from '../ui/ActionButton';
import { Label } from '../ui/Label';
import { Dialog } from '../ui/Overlay';
import { GROW } from '../ui/Panel';

export function QuestionDialog(): ReactElement | null {
  const question = useQuestionStore((state) => state.open?.question);
  if (!question) return null;
  const { title, body, confirm, cancel, isDestructive } = question;
  const buttons = (
    <>
      {cancel && (
        <ActionButton label={cancel} testID="dialog-cancel" onPress={() => answer(false)} style={GROW} />
      )}
      <ActionButton
        label={confirm}
        emphasis={isDestructive ? 'destructive' : 'filled'}
        testID="dialog-confirm"
        onPress={() => answer(true)}
        style={GROW}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={() => answer(false)} buttons={buttons}>
      {body ? (
        <Label tone="second" selectable>
          {body}
        </Label>
      ) : null}
    </Dialog>
  );
}
