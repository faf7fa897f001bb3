import { About } from '../components/About/About';

export function AboutScreen() {
  return <About />;
}
