import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `onBack` is set, the back button, the back gesture and Android back call it and stay. */
export function useBackInterceptor(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  usePreventRemove(onBack !== undefined, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack?.();
    } else {
      navigation.dispatch(action);
    }
  });
}
