/** Takes a GPX file from the picker to its preview, and adds its places once the user agrees. */
import { useEffect, useRef, useState } from 'react';

import { pickFile } from '@/services/files';
import { importPlaces } from '@/stores/lastImport';
import { usePlacesStore } from '@/stores/places';
import type { ImportPlan, ImportProblem, PickedFile } from '@/types/gpx';
import { checkFileSize, ImportError } from '@/utils/gpx/importError';
import { planImport } from '@/utils/gpx/planImport';

import { useStrings } from './usePreferences';

/** The screen gets a turn after this much reading, to show progress and to hear Cancel. */
const SLICE_MS = 50;

export type ImportStep = { fileName?: string } & (
  | { kind: 'reading'; progress: number }
  | { kind: 'preview'; plan: ImportPlan }
  | { kind: 'refused'; problem: ImportProblem }
);

interface GpxImport {
  step: ImportStep | null;
  start: () => Promise<void>;
  confirm: () => void;
  close: () => void;
}

async function readBytes(file: PickedFile): Promise<Uint8Array> {
  try {
    checkFileSize(file.sizeBytes ?? 0);
    return await file.read();
  } finally {
    file.release();
  }
}

export function useGpxImport(): GpxImport {
  const { earlierPrefix } = useStrings().car;
  const [step, setStep] = useState<ImportStep | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function preview(file: PickedFile, signal: AbortSignal): Promise<void> {
    const fileName = file.name;
    setStep({ kind: 'reading', fileName, progress: 0 });
    const bytes = await readBytes(file);
    const saved = usePlacesStore.getState().value;
    const work = planImport(bytes, { saved, nowIso: new Date().toISOString(), earlierPrefix });
    let sliceStart = performance.now();
    while (!signal.aborted) {
      const next = work.next();
      if (next.done) return setStep({ kind: 'preview', fileName, plan: next.value });
      if (performance.now() - sliceStart < SLICE_MS) continue;
      setStep({ kind: 'reading', fileName, progress: next.value });
      await new Promise((resolve) => setTimeout(resolve));
      sliceStart = performance.now();
    }
  }

  async function start(): Promise<void> {
    let file: PickedFile | null = null;
    const controller = new AbortController();
    try {
      file = await pickFile();
      if (!file) return;
      running.current?.abort();
      running.current = controller;
      await preview(file, controller.signal);
    } catch (error) {
      const problem: ImportProblem = error instanceof ImportError ? error.problem : { kind: 'unreadable' };
      if (!controller.signal.aborted) setStep({ kind: 'refused', fileName: file?.name, problem });
    }
  }

  function confirm(): void {
    if (step?.kind !== 'preview') return;
    const isAdded = importPlaces(step.plan.places);
    setStep(isAdded ? null : { kind: 'refused', fileName: step.fileName, problem: { kind: 'tooMuchText' } });
  }

  function close(): void {
    running.current?.abort();
    setStep(null);
  }

  return { step, start, confirm, close };
}
