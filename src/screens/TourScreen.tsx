import { Tour } from '../components/Tour/Tour';

export function TourScreen() {
  return <Tour />;
}
