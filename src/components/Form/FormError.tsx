import { Callout } from '../ui/Callout';

export function FormError({ text }: { text: string | undefined }) {
  return text === undefined ? null : <Callout kind="fault" text={text} />;
}
