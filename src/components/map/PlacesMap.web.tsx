/** react-native-maps has no web build. */
export { PinPlot as PlacesMap } from './PinPlot';
