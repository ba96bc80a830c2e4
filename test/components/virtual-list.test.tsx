import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { VirtualList } from '../../src/components/virtual-list';

jest.useFakeTimers();

test('renders no string outside Text, which a native view cannot hold', () => {
  render(
    <View>
      <VirtualList data={[]} renderItem={() => null} />
    </View>,
  );
  expect(screen.toJSON()).toMatchObject({ children: [expect.any(Object)] });
});
