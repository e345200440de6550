import { listId3Tags } from './id3-tags';

const HEADER_BYTES = 4;
const MPEG_1 = 0b11;
const LAYER_3 = 0b01;
const MPEG_1_BITRATES_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG_2_BITRATES_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
/** Indexed by the version bits: MPEG-2.5, reserved, MPEG-2 and MPEG-1. */
const SAMPLE_RATES_HZ = [[11_025, 12_000, 8000], [], [22_050, 24_000, 16_000], [44_100, 48_000, 32_000]];
/** A Xing, Info or VBRI header starts within this many bytes of the first frame's start. */
const MAX_SUMMARY_OFFSET = 38;
const XING_FRAME_COUNT_FLAG = 1;

export interface Mp3FrameSummary {
  durationSec: number;
  frameCount: number;
  /** The count that the encoder wrote in the first frame, or 0 if it wrote none. */
  declaredFrameCount: number;
}

/** Parses a 32-bit Layer III frame header. Returns undefined if `header` is not one. */
function parseFrameHeader(header: number): { byteCount: number; durationSec: number } | undefined {
  if (header >>> 21 !== 0x7ff || ((header >>> 17) & 0b11) !== LAYER_3) return undefined;
  const version = (header >>> 19) & 0b11;
  const bitratesKbps = version === MPEG_1 ? MPEG_1_BITRATES_KBPS : MPEG_2_BITRATES_KBPS;
  const bitrateKbps = bitratesKbps[(header >>> 12) & 0b1111];
  const sampleRateHz = SAMPLE_RATES_HZ[version]?.[(header >>> 10) & 0b11];
  if (!bitrateKbps || !sampleRateHz) return undefined;

  const sampleCount = version === MPEG_1 ? 1152 : 576;
  const paddingBytes = (header >>> 9) & 1;
  return {
    byteCount: Math.floor((sampleCount * bitrateKbps * 1000) / 8 / sampleRateHz) + paddingBytes,
    durationSec: sampleCount / sampleRateHz,
  };
}

function readDeclaredFrameCount(firstFrame: Buffer): number {
  const match = /Xing|Info|VBRI/.exec(firstFrame.toString('latin1', 0, MAX_SUMMARY_OFFSET + 4));
  if (!match) return 0;
  if (match[0] === 'VBRI') return firstFrame.readUInt32BE(match.index + 14);
  const flags = firstFrame.readUInt32BE(match.index + 4);
  return flags & XING_FRAME_COUNT_FLAG ? firstFrame.readUInt32BE(match.index + 8) : 0;
}

/**
 * Reads every frame header of an MP3. music-metadata reads only the first four, so it misses truncation, and
 * gives a wrong duration for a variable bitrate with no Xing header.
 */
export function scanMp3Frames(bytes: Buffer): Mp3FrameSummary {
  const summary = { durationSec: 0, frameCount: 0, declaredFrameCount: 0 };
  let offset = listId3Tags(bytes).at(-1)?.endOffset ?? 0;
  while (offset + HEADER_BYTES <= bytes.length) {
    const frame = parseFrameHeader(bytes.readUInt32BE(offset));
    if (frame) {
      if (summary.frameCount === 0)
        summary.declaredFrameCount = readDeclaredFrameCount(bytes.subarray(offset));
      summary.frameCount += 1;
      summary.durationSec += frame.durationSec;
    }
    offset += frame?.byteCount ?? 1;
  }
  return summary;
}
