import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** Calls `onBack` instead of going back. Other actions, `pop` included, still remove the screen. */
export function useBackInterceptor(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      onBack();
    } else {
      navigation.dispatch(action);
    }
  });
}
