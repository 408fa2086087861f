import { TextInput, type HostInstance, type ScrollViewInstance } from 'react-native'

/** Leaves room for the next row, so that the student sees which class follows. */
const MARGIN = 60

function measureEdges(view: HostInstance): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) => {
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height }))
  })
}

/** Call it when the keyboard has shrunk `scrollView`. iOS does not scroll by itself then. */
export function showFocusedInput(scrollView: ScrollViewInstance | null): void {
  const input = TextInput.State.currentlyFocusedInput()
  if (input && scrollView?.getInnerViewRef()?.contains(input)) {
    void scrollIntoView(scrollView, input, 0)
  }
}

/** Scrolls by the least distance that shows `target` above an overlay of `overlayHeight`. */
export async function scrollIntoView(
  scrollView: ScrollViewInstance | null,
  target: HostInstance | null,
  overlayHeight: number,
): Promise<void> {
  const contentView = scrollView?.getInnerViewRef()
  if (!scrollView || !contentView || !target) return
  const [viewport, content, { top, bottom }] = await Promise.all([
    measureEdges(scrollView),
    measureEdges(contentView),
    measureEdges(target),
  ])

  const currentOffset = viewport.top - content.top
  const minOffset = currentOffset + bottom + MARGIN - (viewport.bottom - overlayHeight)
  const maxOffset = currentOffset + top - viewport.top
  const preferredOffset = Math.min(currentOffset, maxOffset - MARGIN)
  scrollView.scrollTo({ y: Math.max(Math.min(Math.max(preferredOffset, minOffset), maxOffset), 0) })
}
