import 'expo-router/entry';
// Android's periodic widget refresh loads this bundle but no route.
import '@/widget/host';
