import type { walk as english } from '../en/walk';
import type { Translations } from '../message-types';

export const walk: Translations<typeof english> = {
  'location.allow': 'Caniatáu lleoliad',
  'location.denied.title': 'Ni all y canllaw weld eich lleoliad',
  'location.denied.body':
    'Caniatewch leoliad i weld ble rydych chi a beth sydd gerllaw. Gallwch ddal i dapio lleoedd ar y map.',
  'location.blocked.body':
    'Caniatewch leoliad i’r ap hwn yng ngosodiadau’r system. Gallwch ddal i dapio lleoedd ar y map.',
  'location.blocked.browserBody':
    'Caniatewch leoliad i’r wefan hon yn eich porwr, a gwiriwch ei fod ymlaen ar y ddyfais hon. Gallwch ddal i dapio lleoedd ar y map.',
  'location.servicesOff.title': 'Mae gwasanaethau lleoliad wedi’u diffodd',
  'location.servicesOff.body':
    'Trowch nhw ymlaen yng ngosodiadau lleoliad neu breifatrwydd eich ffôn. Gallwch ddal i dapio lleoedd ar y map.',
  'location.approximate.title': 'Trowch leoliad manwl ymlaen',
  'location.approximate.body':
    'Dim ond eich lleoliad bras sydd gan y canllaw, felly ni all ddweud pryd y byddwch yn cyrraedd lle.',
  'location.settingsFailed': 'Methwyd ag agor y gosodiadau. Agorwch nhw o’ch sgrin gartref.',
  'walk.start': 'Dechrau’r daith',
  'walk.startFailed': 'Methwyd â dechrau’r daith. Rhowch gynnig arall arni.',
  'walk.resume': 'Parhau â’r daith',
  'walk.pause': 'Oedi’r daith',
  'walk.end': 'Gorffen y daith',
  'walk.unfinished': 'Nid yw eich taith ar ben: wedi ymweld â {visited} o {total}.',
  'walk.directionsToStart': 'Cyfarwyddiadau i’r man cychwyn',
  'walk.directionsFailed': 'Methwyd ag agor ap mapiau.',
  'walk.prepare.title': 'Cyn i chi gychwyn',
  'walk.prepare.ready':
    'Rydych chi’n barod. Mae’r canllaw yn gweithio heb signal ac â’ch ffôn yn eich poced.',
  'walk.replace.title': 'Gorffen eich taith arall?',
  'walk.replace.body': 'Nid ydych wedi gorffen “{title}”. Bydd tic yn aros wrth y lleoedd y buoch ynddynt.',
  'walk.replace.confirm': 'Ei gorffen a dechrau’r daith hon',
  'walk.endConfirm.title': 'Gorffen y daith hon?',
  'walk.endConfirm.body': {
    two: 'Mae gennych {count} le ar ôl.',
    other: 'Mae gennych {count} lle ar ôl.',
  },
  'walk.endConfirm.cancel': 'Dal i gerdded',
  'walk.next': 'Nesaf · wedi ymweld â {visited} o {total}',
  'walk.compass.n': '{distance} i’r gogledd',
  'walk.compass.ne': '{distance} i’r gogledd-ddwyrain',
  'walk.compass.e': '{distance} i’r dwyrain',
  'walk.compass.se': '{distance} i’r de-ddwyrain',
  'walk.compass.s': '{distance} i’r de',
  'walk.compass.sw': '{distance} i’r de-orllewin',
  'walk.compass.w': '{distance} i’r gorllewin',
  'walk.compass.nw': '{distance} i’r gogledd-orllewin',
  'walk.complete.title': 'Rydych wedi ymweld â phob lle',
  'walk.complete.body': 'Gorffennwch y daith i weld pa mor bell y daethoch.',
  'walk.signal.searching': 'Wrthi’n chwilio am GPS',
  'walk.signal.good': 'GPS yn dda',
  'walk.signal.weak': 'Mae’r GPS yn rhy wan i agor lleoedd. Ewch i dir agored, neu tapiwch le ar y map.',
  'walk.offRoute.title': 'Rydych wedi gadael y llwybr',
  'walk.offRoute.body': 'Edrychwch ar y map i weld y ffordd yn ôl.',
  'walk.paused.title': 'Taith wedi’i hoedi',
  'walk.paused.body': 'Ni fydd lleoedd yn agor ohonynt eu hunain nes i chi barhau.',
  'walk.paused.autoBody':
    'Roeddech yn bell o’r llwybr am hanner awr, felly daeth yr olrhain i ben i arbed eich batri.',
  'walk.screenOn.title': 'Cadwch y sgrin ynghyn',
  'walk.screenOn.browserBody':
    'Ni all porwr eich olrhain yn y cefndir, felly dim ond tra bo’r dudalen hon yn y golwg y bydd lleoedd yn agor. Yn ystod taith, mae’r canllaw yn cadw’r sgrin ynghyn os yw eich porwr yn caniatáu hynny.',
  'walk.background.label': 'Olrhain yn y cefndir',
  'walk.background.description':
    'Clywed pob lle â’r sgrin wedi’i diffodd. Dim ond yn ystod taith y mae’n rhedeg.',
  'walk.background.offerTitle': 'Cerdded â’ch ffôn yn eich poced',
  'walk.background.batteryWarning':
    'Heb olrhain yn y cefndir, rhaid i’r sgrin aros ynghyn. Gall rhedeg GPS yn y cefndir wagio eich batri; mae’n stopio pan fyddwch yn oedi neu’n gorffen y daith.',
  'walk.background.enable': 'Troi olrhain yn y cefndir ymlaen',
  'walk.background.needsPermission':
    'Mae angen un cam arall i olrhain yn y cefndir: yng ngosodiadau’r system, caniatewch leoliad i’r ap hwn drwy’r amser.',
  'walk.background.failed':
    'Ni ddechreuodd eich ffôn olrhain yn y cefndir. Gwiriwch osodiadau lleoliad a batri’r ap hwn.',
  'walk.background.running': 'Yn gweithio yn eich poced',
  'walk.notification.channel': 'Hysbysiadau yn ystod taith',
  'walk.notification.tracking': 'Yn dilyn eich taith. Oedwch neu gorffennwch hi i stopio’r GPS.',
  'walk.notification.arrival': 'Rydych wedi cyrraedd. Tapiwch i wrando neu ddarllen.',
  'walk.summary.title': 'Eich taith',
  'walk.summary.distance': 'Pellter',
  'walk.summary.duration': 'Amser',
  'walk.summary.visited': 'Wedi ymweld',
  'walk.summary.visitedCount': '{visited} o {total}',
  'walk.summary.missed': 'Lleoedd heb eu cyrraedd',
  'walk.summary.missedHint': 'Gallwch ddal i wrando arnynt o’r fan hon.',
  'walk.summary.makePostcard': 'Creu cerdyn post',
  'walk.summary.allTrails': 'Gweld pob llwybr',
  'walk.summary.emptyTitle': 'Dim taith wedi’i gorffen eto',
  'walk.summary.emptyBody':
    'Pan fyddwch yn gorffen taith, bydd ei phellter, ei hamser a’i lleoedd i’w gweld yma.',
};
