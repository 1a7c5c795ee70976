import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Pressable, Switch, Text, TextInput } from 'react-native';
import { listAccessibilityViolations } from './listAccessibilityViolations';

const ICON_GLYPH = '\uf101';

function listViolations(element: ReactElement) {
  return listAccessibilityViolations(render(element).toJSON());
}

test('a button with a role and text passes', () => {
  const button = (
    <Pressable accessibilityRole="button" onPress={jest.fn()}>
      <Text>Send</Text>
    </Pressable>
  );

  expect(listViolations(button)).toEqual([]);
});

test('a pressable with no role is reported', () => {
  const button = (
    <Pressable onPress={jest.fn()}>
      <Text>Send</Text>
    </Pressable>
  );

  expect(listViolations(button)).toEqual(['View near "Send" has no accessibility role']);
});

test('a button that shows only an icon needs a label', () => {
  const button = (
    <Pressable accessibilityRole="button" onPress={jest.fn()}>
      <Text>{ICON_GLYPH}</Text>
    </Pressable>
  );

  expect(listViolations(button)).toEqual([expect.stringContaining('no accessibility label')]);
});

test.each([
  ['text input', <TextInput key="input" />],
  ['switch', <Switch key="switch" />],
])('a %s needs a label', (_name, element) => {
  expect(listViolations(element)).toEqual([expect.stringContaining('no accessibility label')]);
});
