kind: walk
theme: industrial
title:
  cy: O’r Garreg Wen i’r Môr
  en: White Rock to the Sea
summary:
  cy: >-
    Dilynwch lwybr y glo a’r copr i lawr glan ddwyreiniol afon Tawe, o adfeilion un o’r gweithfeydd cynharaf, heibio i
    gamlas goll, at y Bont Hwylio a’r llanw. Mae’r daith yn dechrau ger cylchfan y Garreg Wen ym Mhentre-chwyth.
  en: >-
    Follow the coal and copper down the east bank of the Tawe, from the ruins of one of the earliest works, past a lost
    canal, to the Sail Bridge and the tide. The walk starts by the White Rock roundabout at Pentre-chwyth.
accessNotes:
  cy: >-
    Taith un ffordd, weddol wastad, ar lwybr a rennir â beiciau gan mwyaf. Mae un ffordd brysur iawn i’w chroesi:
    defnyddiwch y goleuadau. Mae’r rhan gyntaf yn ddiarffordd, felly ewch yng ngolau dydd. Cadwch draw o’r twnnel ac o
    ymylon y ceiau. Nid oes neb wedi gwirio’r daith am risiau na rhwystrau.
  en: >-
    A fairly level one-way walk, mostly on a path shared with bicycles. There is one very busy road to cross: use the
    lights. The first part is secluded, so go in daylight. Keep out of the tunnel and back from the quay edges. Nobody
    has checked the route for steps or barriers.
cover:
  file: images/cover.svg
  alt:
    cy: Cwch â hwyl goch ar afon sy’n ymdroelli rhwng glannau gwyrdd tua’r Bont Hwylio a’r môr.
    en: A red-sailed boat on a river that winds between green banks towards the Sail Bridge and the sea.
route: route.gpx
points:
  - id: white-rock-works
    title:
      cy: Gwaith Copr y Garreg Wen
      en: White Rock Copperworks
    lat: 51.63704
    lng: -3.93314
    radiusM: 30
    images:
      - file: images/white-rock-works.svg
        alt:
          cy: Parc ar lan yr afon, gydag adfeilion isel, ramp ar fwa carreg a doc bach, o dan fryn coediog.
          en: A riverside park with low ruins, a ramp on a stone arch and a small dock, below a wooded hill.
    directions:
      cy: >-
        Dilynwch y llwybr beicio heibio i’r gylchfan ac i’r dde, tua’r de, am 250 metr. Cadwch y ffordd ar y chwith a’r
        adfeilion ar y dde.
      en: >-
        Follow the cycle path past the roundabout and round to the right, heading south for 250 metres. Keep the road on
        your left and the ruins on your right.

  - id: smiths-canal
    title:
      cy: Camlas Smith
      en: Smith’s Canal
    lat: 51.63529
    lng: -3.93243
    radiusM: 30
    images:
      - file: images/smiths-canal.svg
        alt:
          cy: Gwely camlas sych, yn llawn dail, yn arwain i dwnnel isel ymhlith bedw a rhedyn.
          en: A dry, leaf-strewn canal bed leads into a low tunnel, among birches and ferns.
    directions:
      cy: Arhoswch ar y llwybr beicio tua’r de am 570 metr, rhwng y ffordd a’r afon.
      en: Stay on the cycle path for 570 metres, heading south between the road and the river.

  - id: foxhole-staithes
    title:
      cy: Glanfeydd Glo Foxhole
      en: Foxhole Coal Staithes
    lat: 51.63024
    lng: -3.93262
    radiusM: 35
    images:
      - file: images/foxhole-staithes.svg
        alt:
          cy: Wagen ar ben wal garreg uchel yn arllwys glo i lawr llithren bren i long hwyliau fach.
          en: A wagon on a high stone wall tips coal down a timber chute into a small sailing ship.
    directions:
      cy: Ewch ymlaen am 770 metr, gyda’r afon ar y dde, nes eich bod yn nesáu at y pontydd.
      en: Carry on for 770 metres, with the river on your right, until you are nearing the bridges.

  - id: new-cut
    title:
      cy: Y Toriad Newydd
      en: The New Cut
    lat: 51.62381
    lng: -3.93521
    radiusM: 35
    images:
      - file: images/new-cut.svg
        alt:
          cy: Mulfran yn sychu ei hadenydd ar bostyn mewn afon syth, lydan, a phont a’r ddinas yn y pellter.
          en: A cormorant dries its wings on a post in a wide, straight river, with a bridge and the city beyond.
    directions:
      cy: >-
        Ewch heibio i’r bont gyntaf. Wrth yr ail, trowch i’r chwith a chroeswch y ffordd fawr wrth y goleuadau. Ewch i’r
        dde, yn ôl at yr afon, ac i’r chwith ar hyd y lan. Ar ôl 120 metr trowch i’r chwith, yna i’r dde ar hyd y stryd.
        Mae’r sgwâr ar y chwith.
      en: >-
        Go past the first bridge. At the second, turn left and cross the main road at the lights. Go right, back to the
        river, and left along the bank. After 120 metres turn left, then right along the street. The square is on your
        left.

  - id: merchant-navy-memorial
    title:
      cy: Cofeb y Llynges Fasnachol
      en: Merchant Navy Memorial
    lat: 51.62031
    lng: -3.93197
    radiusM: 30
    images:
      - file: images/merchant-navy-memorial.svg
        alt:
          cy: Piler tywyll mewn sgwâr, gyda morwr o garreg olau ar un ochr a physgotwr â rhwyd ar y llall.
          en: A dark pillar in a square, with a pale stone sailor on one side and a fisherman with a net on the other.
    directions:
      cy: Ewch yn ôl at y stryd a throi i’r chwith. Ar ôl 70 metr, trowch i’r dde tuag at y mast gwyn.
      en: Go back to the street and turn left. After 70 metres, turn right towards the white mast.

  - id: sail-bridge
    title:
      cy: Y Bont Hwylio
      en: The Sail Bridge
    lat: 51.6195
    lng: -3.9321
    radiusM: 30
    images:
      - file: images/sail-bridge.svg
        alt:
          cy: Pont droed wen, gydag un mast tal ar ogwydd a cheblau’n ymledu fel hwyl.
          en: A white footbridge with one tall, leaning mast and cables that fan out like a sail.
    directions:
      cy: Peidiwch â chroesi’r bont. Trowch i’r chwith ar hyd y lan am 400 metr, yna i’r dde i ben y morglawdd.
      en: Do not cross the bridge. Turn left along the bank for 400 metres, then right onto the barrage.

  - id: tawe-barrage
    title:
      cy: Morglawdd Tawe
      en: Tawe Barrage
    lat: 51.6165
    lng: -3.92923
    radiusM: 30
    images:
      - file: images/tawe-barrage.svg
        alt:
          cy: Eog yn neidio o dan ddŵr gwyn morglawdd isel, a mastiau cychod hwylio yn y cefndir.
          en: A salmon leaps below the white water of a low barrage, with yacht masts behind.
