kind: walk
theme: natural
title:
  cy: Gerddi Clun a’r Bae
  en: Clyne Gardens and the Bay
summary:
  cy: >-
    O lan y môr i ddyffryn o flodau’r Himalaya ac yn ôl, heibio i bont goch, castell meistr copr a thraeth llawn adar.
    Mae ar ei gorau ym mis Mai. Mae’r gylchdaith yn dechrau ac yn gorffen wrth hen orsaf Blackpill.
  en: >-
    From the seashore to a valley of Himalayan flowers and back, by way of a red bridge, a coppermaster’s castle and a
    beach full of birds. It is at its best in May. This circular walk starts and ends at the old Blackpill station.
accessNotes:
  cy: >-
    Cylchdaith gyda dringfa gyson drwy’r gerddi, lle gall y llwybrau fod yn serth, yn fwdlyd neu â grisiau. Mae’n bosibl
    nad oes palmant ar Lôn y Felin. Byddwch yn croesi Heol y Mwmbwls ddwywaith: defnyddiwch y croesfannau. Arhoswch oddi
    ar fwd y traeth, gan fod y llanw’n dod i mewn yn gyflym. Nid oes neb wedi cerdded y daith i’w gwirio.
  en: >-
    A circuit with a steady climb through the gardens, where paths may be steep, muddy or stepped. Mill Lane may have no
    pavement. You cross Mumbles Road twice: use the crossings. Stay off the mudflats, as the tide comes in fast. Nobody
    has walked the route to check it.
cover:
  file: images/cover.svg
  alt:
    cy: Pont droed goch ymhlith llwyni rhododendron pinc, a chip ar y bae rhwng y coed.
    en: A red footbridge among pink rhododendrons, with a glimpse of the bay between the trees.
route: route.gpx
points:
  - id: mumbles-railway
    title:
      cy: Rheilffordd y Mwmbwls
      en: The Mumbles Railway
    lat: 51.59687
    lng: -3.99489
    radiusM: 30
    images:
      - file: images/mumbles-railway.svg
        alt:
          cy: Tram mawr coch, deulawr, yn aros wrth orsaf o frics coch ar lan y bae.
          en: A big red double-deck tram stops at a red-brick station on the edge of the bay.
    directions:
      cy: >-
        Gyda’r môr ar y chwith, cerddwch 60 metr, yna croeswch Heol y Mwmbwls wrth y groesfan. Ewch i’r chwith, yna i’r
        dde ger tafarn y Woodman, at fynedfa’r gerddi. Mae’r capel ar y chwith.
      en: >-
        With the sea on your left, walk 60 metres, then cross Mumbles Road at the crossing. Go left, then right by the
        Woodman pub, to the garden entrance. The chapel is on your left.

  - id: clyne-chapel
    title:
      cy: Capel Clun
      en: Clyne Chapel
    lat: 51.59604
    lng: -3.99761
    radiusM: 30
    images:
      - file: images/clyne-chapel.svg
        alt:
          cy: Capel bach o garreg, gyda tho serth a chloch ar ei dalcen, ymhlith coed tal.
          en: A small stone chapel with a steep roof and a bell on its gable, among tall trees.
    directions:
      cy: >-
        Ewch ymlaen am 40 metr, yna fforchiwch i’r chwith oddi ar y rhodfa. Dilynwch y llwybr i fyny’r dyffryn am 350
        metr.
      en: Go on for 40 metres, then fork left off the drive. Follow the path up the valley for 350 metres.

  - id: rhododendron-valley
    title:
      cy: Dyffryn y Rhododendron
      en: The Rhododendron Valley
    lat: 51.59556
    lng: -4.00267
    radiusM: 40
    images:
      - file: images/rhododendron-valley.svg
        alt:
          cy: Tŵr bach crwn, a grisiau’n troelli o’i amgylch, uwchben nant ymhlith blodau pinc, coch a gwyn.
          en: A small round tower with steps winding round it, above a stream among pink, crimson and white flowers.
    directions:
      cy: >-
        Daliwch i ddringo’r dyffryn am 330 metr, gan gadw i’r dde lle mae llwybrau’n cwrdd. Mae’r bont goch ar y chwith
        ar y pen uchaf.
      en: >-
        Keep climbing the valley for 330 metres, keeping right where paths meet. The red bridge is on your left at the
        top.

  - id: japanese-bridge
    title:
      cy: Y Bont Japaneaidd
      en: The Japanese Bridge
    lat: 51.59471
    lng: -4.007
    radiusM: 35
    images:
      - file: images/japanese-bridge.svg
        alt:
          cy: Pont fwaog goch â chapanau gwyn yn croesi rhaeadr fach o dan bwll, rhwng coed masarn a llwyni blodau.
          en: A red arched bridge with white caps crosses a cascade below a pond, between maples and flowering shrubs.
    directions:
      cy: >-
        Gyda’ch cefn at y bont, ewch ymlaen am 30 metr a dilyn y llwybr i’r dde. Arhoswch arno am 380 metr, nes bod y
        castell ar y chwith.
      en: >-
        With your back to the bridge, go on for 30 metres and follow the path round to the right. Stay on it for 380
        metres, until the castle is on your left.

  - id: clyne-castle
    title:
      cy: Castell Clun
      en: Clyne Castle
    lat: 51.59659
    lng: -4.00264
    radiusM: 35
    images:
      - file: images/clyne-castle.svg
        alt:
          cy: Plasty tywodfaen â thyrau a bylchfuriau ar ben lawnt, rhwng coed conwydd tal.
          en: A sandstone mansion with turrets and battlements at the top of a lawn, between tall conifers.
    directions:
      cy: >-
        Fforchiwch i’r chwith, heibio i ochr y castell, a gadael y gerddi. Trowch i’r dde i lawr Lôn y Felin am 100
        metr. Gwyliwch am geir.
      en: >-
        Fork left, past the side of the castle, and leave the gardens. Turn right down Mill Lane for 100 metres. Watch
        for cars.

  - id: clyne-wood
    title:
      cy: Coed Clun
      en: Clyne Wood
    lat: 51.59729
    lng: -3.99963
    radiusM: 35
    images:
      - file: images/clyne-wood.svg
        alt:
          cy: Lôn gul wrth ymyl hen goed derw a chlychau’r gog, a thŵr dan eiddew yng nghanol y coed.
          en: A narrow lane beside old oaks and bluebells, with an ivy-clad tower deep in the trees.
    directions:
      cy: >-
        Dilynwch y lôn i lawr at Heol y Mwmbwls. Trowch i’r chwith, ac ar ôl 80 metr croeswch gyda’r llwybr beicio. Ewch
        ymlaen at lan y môr a throi i’r dde.
      en: >-
        Follow the lane down to Mumbles Road. Turn left, and after 80 metres cross with the cycle path. Go on to the
        seafront and turn right.

  - id: blackpill-shore
    title:
      cy: Traeth Blackpill
      en: Blackpill Shore
    lat: 51.59851
    lng: -3.99334
    radiusM: 30
    images:
      - file: images/blackpill-shore.svg
        alt:
          cy: Piod môr yn bwydo wrth nant sy’n croesi tywod gloyw, a goleudy’r Mwmbwls yn y pellter.
          en: Oystercatchers feed by a stream that crosses shining sand, with Mumbles lighthouse beyond.
    directions:
      cy: Dilynwch y llwybr am 180 metr, gyda’r môr ar y chwith, yna trowch i’r dde i ddychwelyd at yr hen orsaf.
      en: Follow the path for 180 metres, with the sea on your left, then turn right to return to the old station.
