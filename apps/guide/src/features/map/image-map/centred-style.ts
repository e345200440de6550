/** Returns the style of a box that is centred in its parent, so that a translation is an offset from there. */
export function createCentredStyle(width: number, height = width) {
  return {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width,
    height,
    marginLeft: -width / 2,
    marginTop: -height / 2,
  } as const;
}
