require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Nothing is laid out in Jest, so give the list a phone-sized viewport and 100-point rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// React Native's own mock never calls onDismiss, which iOS does after a modal has closed.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useRef } = require('react');

  function Modal(props) {
    const wasVisibleRef = useRef(false);
    useEffect(() => {
      const isDismissed = wasVisibleRef.current && !props.visible;
      wasVisibleRef.current = props.visible;
      if (isDismissed && require('react-native').Platform.OS === 'ios') props.onDismiss?.();
    });
    return props.visible ? createElement('Modal', { ...props, testID: 'modal' }) : null;
  }
  return { __esModule: true, default: Modal };
});
