// expo-router's test library swaps in Reanimated's mock, which lacks hooks that the lists use.
module.exports = jest.requireActual('react-native-reanimated');
