import { ActionSheetIOS, Alert } from 'react-native';
import { deviceDialogs } from './dialogs';

const request = {
  title: 'Delete?',
  actions: [{ value: 'delete', label: 'Delete', isDestructive: true }],
};

test.each([
  ['destructive', 'delete'],
  ['cancel', null],
])('the %s button of an alert resolves with %s', async (style, expected) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find((button) => button.style === style).onPress(),
    );

  expect(await deviceDialogs.showAlert(request)).toBe(expected);
});

test('the cancel button of an action sheet resolves with null', async () => {
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation((options, callback) => callback(options.cancelButtonIndex));

  expect(await deviceDialogs.showActionSheet(request)).toBeNull();
});
