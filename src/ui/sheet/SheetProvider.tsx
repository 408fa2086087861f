import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react'
import { removeById } from '../../model/lists'
import { Column } from '../Stack'

interface OpenSheet {
  id: string
  isModal: boolean
}

const OpenSheetsContext = createContext<OpenSheet[]>([])
const SetOpenSheetsContext = createContext<Dispatch<SetStateAction<OpenSheet[]>> | null>(null)

interface Props {
  /** Rendered above the sheets. */
  overlay: ReactNode
  children: ReactNode
}

/** Hosts the sheets, and hides `children` from screen readers while a modal one is open. */
export function SheetProvider({ overlay, children }: Props) {
  const [openSheets, setOpenSheets] = useState<OpenSheet[]>([])
  return (
    <SetOpenSheetsContext value={setOpenSheets}>
      <OpenSheetsContext value={openSheets}>
        <BottomSheetModalProvider>
          <Column fill collapsable={false} aria-hidden={openSheets.some(({ isModal }) => isModal)}>
            {children}
          </Column>
        </BottomSheetModalProvider>
        {overlay}
      </OpenSheetsContext>
    </SetOpenSheetsContext>
  )
}

/** Excludes a sheet that is in its exit animation. */
export function useOpenSheets(): OpenSheet[] {
  return use(OpenSheetsContext)
}

/** Lists the calling sheet as open while it is mounted, and returns its id. */
export function useSheetRegistration(isModal: boolean): string {
  const id = useId()
  const setOpenSheets = use(SetOpenSheetsContext)
  useEffect(() => {
    setOpenSheets?.((sheets) => [...sheets, { id, isModal }])
    return () => setOpenSheets?.((sheets) => removeById(sheets, id))
  }, [setOpenSheets, id, isModal])
  return id
}
