import { type ComponentType, createContext, type ReactNode, useCallback, useRef, useState } from 'react';
import { SheetAbove } from './overlay';
import { useProvided } from './provided';

interface Closable {
  onClose: () => void;
}

type OpenSheet = <Props extends Closable>(sheet: ComponentType<Props>, props: Omit<Props, 'onClose'>) => void;

const OpenSheetContext = createContext<OpenSheet | undefined>(undefined);

/**
 * Opens a sheet that outlives the component that asked for it, over any that is open:
 * `openSheet(PlanSheet, {})`. The component renders a `Sheet`, and is given `onClose`.
 */
export function useOpenSheet(): OpenSheet {
  return useProvided(OpenSheetContext);
}

export function SheetsProvider({ children }: { children: ReactNode }) {
  const [sheets, setSheets] = useState<{ key: number; type: unknown; element: ReactNode }[]>([]);
  const opened = useRef(0);
  const open = useCallback<OpenSheet>((type, props) => {
    const key = opened.current++;
    const Component = type as ComponentType<Closable>;
    const close = () => setSheets((all) => all.filter((sheet) => sheet.key !== key));
    const sheet = { key, type, element: <Component {...props} onClose={close} /> };
    setSheets((all) => (all.some((other) => other.type === type) ? all : [...all, sheet]));
  }, []);

  return (
    <OpenSheetContext value={open}>
      {children}
      {sheets.reduceRight<ReactNode>(
        (above, { key, element }) => (
          <SheetAbove key={key} value={above}>
            {element}
          </SheetAbove>
        ),
        null,
      )}
    </OpenSheetContext>
  );
}
