import { TextInput } from 'react-native'

// react-native-web draws a Material 2 switch and ignores thumbColor while the switch is on.
const SWITCH_CSS = `
  div:has(> input[role='switch']) { width: 51px !important; height: 31px !important }
  div:has(> input[role='switch']) > div:nth-child(1) { height: 100%; border-radius: 16px !important }
  div:has(> input[role='switch']) > div:nth-child(2) {
    width: 27px !important; height: 27px !important; margin: 2px !important; background: #fff !important;
  }
  div:has(> input[role='switch']:checked) > div:nth-child(2) { margin-left: -29px !important }
`

/** A browser scrolls a clipped view to show a focused input. A phone never does. */
function resetClippedViewScroll({ target }: Event) {
  if (target instanceof HTMLElement && getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0
  }
}

/** Makes the browser's views behave like the phone's where the difference shows in the preview. */
export function emulateNativeViews(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${SWITCH_CSS}</style>`)
  document.addEventListener('scroll', resetClippedViewScroll, { capture: true })
  // The bottom sheet calls this method on blur, and react-native-web does not have it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement })
}
