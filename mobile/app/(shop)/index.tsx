import { Redirect } from 'expo-router';
import { useShop } from '@/hooks/useShop';

export default function Landing() {
  return <Redirect href={useShop().can('viewReports') ? '/dashboard' : '/checkout'} />;
}
