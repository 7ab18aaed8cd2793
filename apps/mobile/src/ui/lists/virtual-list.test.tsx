import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { VirtualList } from './virtual-list.tsx';

function createList(names: string[]) {
  return (
    <VirtualList
      data={names}
      keyExtractor={(name) => name}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

test('ignores a layout event of a cell that the shorter list no longer has', async () => {
  await render(createList(['First', 'Second']));
  const onLayout = screen.getByText('Second').parent?.props.onLayout;

  await screen.rerender(createList(['First']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 320, height: 48 } } })).not.toThrow();
});
