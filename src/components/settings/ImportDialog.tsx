/** The one dialog of an import: its progress, then what it would do or why it cannot. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportStep } from '@/hooks/useGpxImport';
import { usePalette, useStrings } from '@/hooks/usePreferences';
import { corner, space } from '@/theme/metrics';
import { type ImportPlan, REMARKS } from '@/types/gpx';

import { ActionButton } from '../ui/ActionButton';
import { Label } from '../ui/Label';
import { Dialog } from '../ui/Overlay';
import { GROW } from '../ui/Panel';

const NAMES_SHOWN = 3;

function ProgressBar({ label, progress }: { label: string; progress: number }): ReactElement {
  const { accent, rule } = usePalette();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: rule }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: accent }]} />
    </View>
  );
}

function Group({ title, names, count }: { title: string; names: string[]; count: number }): ReactElement {
  const { transfer } = useStrings();
  return (
    <View accessible>
      <Label>{title}</Label>
      {names.length > 0 && (
        <Label size="sm" tone="second">
          {transfer.names(names, count > names.length)}
        </Label>
      )}
    </View>
  );
}

function Preview({ plan }: { plan: ImportPlan }): ReactElement {
  const { transfer } = useStrings();
  const { places, remarks, waypoints, routes, tracks } = plan;
  if (waypoints === 0) return <Label>{transfer.noWaypoints(routes, tracks)}</Label>;
  const names = places.slice(0, NAMES_SHOWN).map(({ name }) => name);
  return (
    <>
      {places.length > 0 && (
        <Group title={transfer.toAdd(places.length)} names={names} count={places.length} />
      )}
      {REMARKS.map((kind) => {
        const remark = remarks[kind];
        return remark && <Group key={kind} title={transfer.remarks[kind](remark.count)} {...remark} />;
      })}
      {routes + tracks > 0 && <Label>{transfer.linesLeftOut(routes, tracks)}</Label>}
    </>
  );
}

interface ImportDialogProps {
  step: ImportStep;
  onConfirm: () => void;
  onClose: () => void;
}

export function ImportDialog({ step, onConfirm, onClose }: ImportDialogProps): ReactElement {
  const { transfer, common } = useStrings();
  const count = step.kind === 'preview' ? step.plan.places.length : 0;
  const titles = {
    reading: transfer.reading,
    preview: transfer.previewTitle(count),
    refused: transfer.importFailed,
  };
  const buttons = (
    <>
      {(step.kind === 'reading' || count > 0) && (
        <ActionButton label={common.cancel} testID="dialog-cancel" onPress={onClose} style={GROW} />
      )}
      {step.kind !== 'reading' && (
        <ActionButton
          label={count > 0 ? transfer.add : common.ok}
          emphasis="filled"
          testID="dialog-confirm"
          onPress={count > 0 ? onConfirm : onClose}
          style={GROW}
        />
      )}
    </>
  );
  return (
    <Dialog title={titles[step.kind]} onClose={onClose} buttons={buttons}>
      {step.fileName ? (
        <Label size="sm" tone="second" numberOfLines={2}>
          {step.fileName}
        </Label>
      ) : null}
      {step.kind === 'reading' && <ProgressBar label={transfer.reading} progress={step.progress} />}
      {step.kind === 'preview' && <Preview plan={step.plan} />}
      {step.kind === 'refused' && <Label role="alert">{transfer.problem(step.problem)}</Label>}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.sm, borderRadius: corner.sm },
});
