/** Whether the app is in front. */
import { create } from 'zustand';

export const useAppStore = create(() => ({ isInFront: false }));
