import { messageOf } from '@/api/http';
import { useShowToast } from '@/context/toasts';

/** For a one-tap action, which has no form to show its failure in. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useShowToast();
  return (error) => showToast({ text: messageOf(error), isError: true });
}
