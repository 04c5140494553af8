import { useNavigation } from '@react-navigation/native';
import { useAccount } from './contexts';

/** Opens the details form, or Buy Credits when there are none. */
export function useStartDebrief(afterRound?: string) {
  const navigation = useNavigation();
  const { profile } = useAccount();
  return () =>
    profile.get()?.credits === 0
      ? navigation.navigate('BuyCredits')
      : navigation.navigate('NewDebrief', { afterRound });
}
