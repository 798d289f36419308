/** On Android the router waits only 150 ms for the first link, and then opens the list instead. */
import { takeLaunchUrl } from '@/services/launchUrl';
import { scheme } from '@/widget/identity.json';

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  const url = takeLaunchUrl();
  return initial && url?.startsWith(`${scheme}:`) ? url : path;
}
