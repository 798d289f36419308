/** The rows that import and export places, and the way to undo an import. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useGpxImport } from '@/hooks/useGpxImport';
import { useStrings } from '@/hooks/usePreferences';
import { shareFile } from '@/services/files';
import { undoImport, useLastImportStore } from '@/stores/lastImport';
import { usePlacesStore } from '@/stores/places';
import { ask } from '@/stores/question';
import { space } from '@/theme/metrics';
import { exportFileName, GPX_MIME_TYPE, writeGpx } from '@/utils/gpx/writeGpx';

import { ActionButton } from '../ui/ActionButton';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { LinkRow } from '../ui/LinkRow';
import { Panel } from '../ui/Panel';
import { ImportDialog } from './ImportDialog';

function LastImport(): ReactElement | null {
  const { transfer } = useStrings();
  const count = useLastImportStore(({ ids }) => ids.length);
  if (count === 0) return null;
  return (
    <Panel style={styles.result}>
      <Icon name="checkmark-circle-outline" tone="good" />
      <Label size="sm" role="alert" style={styles.resultText}>
        {transfer.added(count)}
      </Label>
      <ActionButton label={transfer.undo} onPress={undoImport} />
    </Panel>
  );
}

export function TransferRows(): ReactElement {
  const { transfer, common } = useStrings();
  const { step, start, confirm, close } = useGpxImport();
  const tell = (title: string, body: string): void => void ask({ title, body, confirm: common.ok });

  // While the list is unread, an import could not see what is saved already, and an export would miss it.
  function importFile(): void {
    if (usePlacesStore.getState().isLoaded) void start();
    else tell(transfer.importFailed, transfer.notLoaded);
  }

  function exportFile(): void {
    const { value: places, isLoaded } = usePlacesStore.getState();
    if (!isLoaded) return tell(transfer.exportFailed, transfer.notLoaded);
    if (places.length === 0) return tell(transfer.exportFailed, transfer.noPlaces);
    shareFile(exportFileName(Date.now()), writeGpx(places), GPX_MIME_TYPE).catch(() =>
      tell(transfer.exportFailed, transfer.notShared),
    );
  }

  return (
    <>
      <LinkRow testID="import-file" label={transfer.import} icon="download-outline" onPress={importFile} />
      <LastImport />
      <LinkRow testID="export-file" label={transfer.export} icon="share-outline" onPress={exportFile} />
      {step && <ImportDialog step={step} onConfirm={confirm} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center', gap: space.inset, paddingVertical: space.xs },
  resultText: { flex: 1 },
});
