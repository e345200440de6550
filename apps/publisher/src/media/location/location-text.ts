/** A field name and a decimal coordinate, as in `location +51.62-003.94/` or `GPSLatitude="51,37.2N"`. */
const NAMED_COORDINATE_PATTERN =
  /(?:location|gps|latitude|longitude|coordinates|geotag|xyz).{0,40}?\d(?:\.\d{2}|,\d+\.\d|°)/is;

/**
 * True if the bytes of a tag whose name the recorder chose hold a position. Null bytes are ignored, so that
 * ASCII matches in UTF-16 too.
 */
export function containsLocation(tagBytes: Buffer): boolean {
  return NAMED_COORDINATE_PATTERN.test(tagBytes.toString('latin1').replaceAll('\0', ''));
}
