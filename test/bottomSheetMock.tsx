import libraryMock from '@gorhom/bottom-sheet/mock'
import { Portal, PortalProvider } from '@gorhom/portal'

/**
 * The library's own mock has no animation, but renders a sheet in place. This one adds the portal,
 * so that a sheet's children lose their screen's context and stay visible, as they do on a phone.
 */
export const bottomSheetMock = {
  ...libraryMock,
  BottomSheetModalProvider: PortalProvider,
  BottomSheetModal: ({ children }) => <Portal>{children}</Portal>,
}
