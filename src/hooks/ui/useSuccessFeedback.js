import { showToast } from '../../lib/toast';
import { useServices } from '../device/services';

/** Returns a function that confirms a finished action with haptic feedback and a toast. */
export function useSuccessFeedback() {
  const { haptics } = useServices();
  return function confirmSuccess(title, message) {
    haptics.notifySuccess();
    showToast({ title, message });
  };
}
