import { PremiumRequired } from '../rules/limits';
import { useAppNavigation } from './routes';

/** Waits for a write, and says whether it was made. One that needs Premium opens the paywall. */
export function useOrPaywall() {
  const navigation = useAppNavigation();
  return async (write: Promise<unknown>) => {
    try {
      await write;
      return true;
    } catch (error) {
      if (!(error instanceof PremiumRequired)) throw error;
      navigation.navigate('Premium');
      return false;
    }
  };
}
