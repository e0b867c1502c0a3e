import { Overlay } from './Overlay';
import { SheetSurface, type SheetSurfaceProps } from './SheetSurface';

interface SheetProps extends SheetSurfaceProps {
  visible: boolean;
}

export function Sheet({ visible, ...props }: SheetProps) {
  return (
    <Overlay visible={visible}>
      <SheetSurface {...props} />
    </Overlay>
  );
}
