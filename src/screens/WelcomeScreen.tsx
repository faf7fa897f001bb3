import { Welcome } from '../components/Welcome/Welcome';

export function WelcomeScreen() {
  return <Welcome />;
}
