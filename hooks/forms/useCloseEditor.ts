import { showToast } from '../../services/toast';
import { useAppNavigation } from '../useAppNavigation';

/** Returns a function that shows `message` and leaves the screen, unless the user has already left. */
export function useCloseEditor(): (message: string) => void {
  const navigation = useAppNavigation();
  return message => {
    showToast('success', message);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
