import { ActionSheetIOS, Alert } from 'react-native';
import { getCancelLabel, type Dialogs } from '../services/dialogs';

export const deviceDialogs: Dialogs = {
  showAlert: (request) =>
    new Promise((resolve) => {
      const buttons = (request.actions ?? []).map(({ value, label, isDestructive }) => ({
        text: label,
        style: isDestructive ? ('destructive' as const) : ('default' as const),
        onPress: () => resolve(value),
      }));
      Alert.alert(request.title, request.message, [
        ...buttons,
        { text: getCancelLabel(request), style: 'cancel', onPress: () => resolve(null) },
      ]);
    }),

  showActionSheet: (request) =>
    new Promise((resolve) => {
      const { title, message, actions = [] } = request;
      const options = {
        title,
        message,
        options: [...actions.map((action) => action.label), getCancelLabel(request)],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap((action, index) =>
          action.isDestructive ? [index] : [],
        ),
      };
      ActionSheetIOS.showActionSheetWithOptions(options, (index) =>
        resolve(actions[index]?.value ?? null),
      );
    }),
};
