/** The surface of a control over the camera. Opaque enough for 4.5:1 text over a white screen. */
export const overlayStyle = {
  backgroundColor: 'rgba(11, 13, 16, 0.88)',
  borderColor: 'rgba(255, 255, 255, 0.18)',
  borderWidth: 1,
};
