/** A browser gives a covered page no size, so a list in it would find room for all its rows. This pauses it. */
import { useIsFocused } from 'expo-router';
import { Activity, type ReactElement, type ReactNode } from 'react';

export function PageBody({ children }: { children: ReactNode }): ReactElement {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
