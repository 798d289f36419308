/**
 * A browser gives a covered page no size, so a list in it would find room for all its rows. This pauses it.
 * On its return React rereads a store only through a selector written inline, so pages always pass one.
 */
import { useIsFocused } from 'expo-router';
import { Activity, type ReactElement, type ReactNode, useEffect, useRef } from 'react';

export function PageBody({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const scrolled = useRef<EventTarget | null>(null);
  // A scroll that ends once the page is covered reports an offset of 0, so the list must be told again.
  useEffect(() => {
    if (isFocused) scrolled.current?.dispatchEvent(new Event('scroll'));
  }, [isFocused]);

  return (
    <div style={{ display: 'contents' }} onScrollCapture={({ target }) => (scrolled.current = target)}>
      <Activity mode={isFocused ? 'visible' : 'hidden'}>{children}</Activity>
    </div>
  );
}
