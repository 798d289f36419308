import { router } from 'expo-router';

export function openPlace(id: string): void {
  router.navigate({ pathname: '/place/[id]', params: { id } });
}
