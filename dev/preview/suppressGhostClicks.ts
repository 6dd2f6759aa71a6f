/**
 * After a touch, a browser sends a click to whatever is then under the finger, such as the backdrop
 * of the sheet that the touch opened. A phone sends none.
 */
export function suppressGhostClicks(): void {
  let pressedNode: Node | null = null;
  window.addEventListener('pointerdown', event => (pressedNode = event.target as Node), true);
  window.addEventListener(
    'click',
    event => {
      const clickedNode = event.target as Node;
      const isFromPointer = event.detail > 0;
      const isOnPressedNode =
        clickedNode.contains(pressedNode) || pressedNode?.contains(clickedNode);
      if (isFromPointer && pressedNode?.isConnected && !isOnPressedNode) {
        event.stopPropagation();
      }
    },
    true,
  );
}
