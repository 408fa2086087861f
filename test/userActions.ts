import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

export function getButton(name) {
  return screen.getByRole('button', { name })
}

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }))
}

/** Delivers all presses before React renders again, as very fast taps on a slow phone do. */
export async function pressWithoutRendering(names) {
  const buttons = names.map(getButton)
  await act(async () => buttons.forEach((button) => button.props.onClick({ nativeEvent: {} })))
}

export async function pressRadio(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }))
}

export async function pressCheckbox(name) {
  await fireEvent.press(await screen.findByRole('checkbox', { name }))
}

export async function openTab(name) {
  await fireEvent.press(await screen.findByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }))
}

export async function setSwitch(name, value) {
  await fireEvent(screen.getByRole('switch', { name }), 'valueChange', value)
}

export async function typeText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text)
}

export async function moveSlider(name, stopIndex) {
  const [nativeSlider] = screen
    .getByRole('adjustable', { name })
    .queryAll((element) => element.type === 'RNCSlider')
  await act(async () =>
    nativeSlider.props.onRNCSliderValueChange({ nativeEvent: { value: stopIndex } }),
  )
}

/** The header is a native view, so this sends the event of its back button. */
export async function navigateBack() {
  const stackScreens = screen.container.queryAll(
    (element) => element.props.onHeaderBackButtonClicked,
  )
  await act(() => stackScreens.at(-1).props.onHeaderBackButtonClicked())
}

/** Reports a size to the topmost virtualized list, which then renders past its first rows. */
export async function layOutList() {
  const list = screen.container.queryAll((element) => element.props.getItemCount).at(-1)
  await fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } })
  await fireEvent(list, 'contentSizeChange', 390, 800)
}
