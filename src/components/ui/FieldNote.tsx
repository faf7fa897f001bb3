import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export interface FieldNoteProps {
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
}

/** The line under a field. */
export function FieldNote({ hint, error }: FieldNoteProps) {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <AppText variant="caption" tone={error ? 'fault' : 'muted'} role={error ? 'alert' : undefined}>
      {error ?? hint}
    </AppText>
  );
}
