import { useEffect, useState } from 'react';
import { usePlatform } from '../platform';

/** Whether Skia can draw here. It is unknown while Skia loads. */
export function useCanDraw(): boolean | undefined {
  const platform = usePlatform();
  const [canDraw, setCanDraw] = useState<boolean>();
  useEffect(() => void platform.canDraw().then(setCanDraw, () => setCanDraw(false)), [platform]);
  return canDraw;
}
