/** The device's key-value storage. */
import AsyncStorage from '@react-native-async-storage/async-storage';

export type KeyValue = Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'>;

export const keyValue: KeyValue = AsyncStorage;
