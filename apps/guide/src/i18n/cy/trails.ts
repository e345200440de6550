import type { trails as english } from '../en/trails';
import type { Translations } from '../message-types';

export const trails: Translations<typeof english> = {
  'trails.theme.industrial': 'Treftadaeth ddiwydiannol',
  'trails.theme.victorian': 'Treftadaeth Fictoraidd',
  'trails.theme.natural': 'Treftadaeth naturiol',
  'trails.theme.sculptural': 'Cerfluniau',
  'trails.theme.atHome': 'Gwrando gartref',
  'trails.pointCount': { two: '{count} le', other: '{count} lle' },
  'trails.visitedProgress': 'Wedi ymweld: {visitedCount}/{total}',
  'trails.heardProgress': 'Wedi clywed: {visitedCount}/{total}',
  'trails.visited': 'Wedi ymweld',
  'trails.heard': 'Wedi clywed',
  'trails.untitledPoint': 'Lle {order}',
  'trails.unavailable': 'Cysylltwch unwaith i lwytho’r llwybrau',
  'trails.unavailable.body': 'Ar ôl hynny, bydd y canllaw yn agor heb signal.',
  'trails.empty': 'Dim llwybrau eto',
  'trails.empty.body': 'Nid oes dim wedi’i gyhoeddi yn y canllaw hwn hyd yma.',
  'trails.previousPicture': 'Y llun blaenorol',
  'trails.nextPicture': 'Y llun nesaf',
  'trails.listen': 'Gwrando',
  'trails.accessNotes': 'Cyn i chi ddechrau',
  'trails.points': 'Lleoedd',
  'trails.readTranscript': 'Darllen y trawsgrifiad cyfan',
};
