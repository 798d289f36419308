/** Fakes the device behind the file picker, the file system and the share sheet. */

// A real scroll view gives its native tag, by which Reanimated follows it during a drag. The preset's gives nothing.
jest.mock('react-native/Libraries/Components/ScrollView/ScrollView', () => {
  const preset = jest.requireActual('@react-native/jest-preset/jest/mocks/ScrollView');
  preset.default.prototype.getScrollableNode = () => 1;
  return preset;
});
