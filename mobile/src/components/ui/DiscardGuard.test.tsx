import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createScreenWrapper } from '../../testing/createScreenWrapper';
import { Button, DiscardGuard, Screen } from '.';

const Stack = createNativeStackNavigator();

function StartScreen({ navigation }) {
  return <Button label="Open" onPress={() => navigation.navigate('Form')} />;
}

function FormScreen({ navigation }) {
  return (
    <Screen title="Edited form">
      <Button label="Submit" onPress={() => navigation.popTo('Start')} />
      <DiscardGuard hasChanges />
    </Screen>
  );
}

test.each([
  [['Back', 'Keep editing'], true],
  [['Back', 'Leave'], false],
  [['Submit'], false],
])('after pressing %j, the form is open: %s', async (labels, isFormOpen) => {
  render(
    <Stack.Navigator>
      <Stack.Screen name="Start" component={StartScreen} />
      <Stack.Screen name="Form" component={FormScreen} />
    </Stack.Navigator>,
    { wrapper: createScreenWrapper().wrapper },
  );

  for (const label of ['Open', ...labels]) {
    fireEvent.press(await screen.findByLabelText(label));
  }

  expect(screen.queryByText('Edited form') !== null).toBe(isFormOpen);
});
