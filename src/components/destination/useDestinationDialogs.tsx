/** The card's two dialogs. A page holds them, so that they stay open when turning the phone moves the card. */
import { type ReactNode, useState } from 'react';

import type { Place } from '@/types/place';

import { DestinationPicker } from '../places/DestinationPicker';
import { PlanDialog } from './PlanDialog';

export type OpenDialog = (which: 'picker' | 'plan') => void;

export function useDestinationDialogs(place: Place | undefined): [ReactNode, OpenDialog] {
  const [open, setOpen] = useState<'picker' | 'plan' | null>(null);
  const close = (): void => setOpen(null);
  const dialogs = {
    picker: <DestinationPicker onClose={close} />,
    plan: <PlanDialog place={place} onClose={close} />,
  };
  return [open && dialogs[open], setOpen];
}
