import { useState, type ComponentProps, type ComponentType } from 'react';
import { Row } from '../ui/Row';

export interface DialogProps {
  onClose: () => void;
}

type Props = ComponentProps<typeof Row> & { dialog: ComponentType<DialogProps> };

export function DialogRow({ dialog: Dialog, ...row }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row onPress={() => setOpen(true)} {...row} />
      {open && <Dialog onClose={() => setOpen(false)} />}
    </>
  );
}
