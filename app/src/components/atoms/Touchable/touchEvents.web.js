export const watchTouches = ({ onTouch, isSecondTap }) => ({
  onPointerDown: ({ clientX, clientY, timeStamp }) => onTouch({ x: clientX, y: clientY, at: timeStamp }),
  // A browser would still move the focus, away from the field that the first tap opened.
  onMouseDown: (event) => isSecondTap() && event.preventDefault(),
});

// `detail` counts clicks, and is 0 for a key.
export const tapTimeOf = (event) => (event.detail ? event.timeStamp : null);
