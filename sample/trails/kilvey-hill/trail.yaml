kind: walk
theme: natural
title:
  cy: Mynydd Cilfái
  en: Kilvey Hill
summary:
  cy: >-
    Lladdodd mwg y copr bron bopeth ar y mynydd hwn. Dringwch drwy’r goedwig a ddaeth ag ef yn ôl yn fyw, at rostir
    agored a’r olygfa orau yn y ddinas. Mae’r daith yn dechrau ar drac y goedwig ym Mhentre-chwyth ac yn gorffen uwchben
    Port Tennant.
  en: >-
    Copper smoke killed almost everything on this hill. Climb through the woodland that brought it back to life, to open
    heath and the best view in the city. The walk starts on the forest track at Pentre-chwyth and ends above Port
    Tennant.
accessNotes:
  cy: >-
    Taith un ffordd, egnïol, i gopa 193 metr o uchder, gyda disgyniad serth, caregog. Nid yw’n addas i gadeiriau olwyn
    na bygis. Gwisgwch esgidiau cerdded, a gwyliwch am feiciau mynydd, ceffylau a cherbydau. Does dim cysgod ar y copa.
    Gall gwaith adeiladu gau llwybrau, felly dilynwch unrhyw arwyddion. Nid oes neb wedi cerdded y daith i’w gwirio.
  en: >-
    A strenuous one-way walk to a summit 193 metres high, with a steep, rocky descent. It is not suitable for
    wheelchairs or pushchairs. Wear boots, and watch for mountain bikes, horses and vehicles. There is no shelter on
    top. Building work can close paths, so follow any signs. Nobody has walked the route to check it.
cover:
  file: images/cover.svg
  alt:
    cy: Mynydd crwn, gwyrdd a phorffor, a mastiau ar ei gopa, uwchben tai teras, doc a’r bae.
    en: A rounded green and purple hill with masts on top, above terraced houses, a dock and the bay.
route: route.gpx
points:
  - id: copper-smoke
    title:
      cy: Mwg y Copr
      en: The Copper Smoke
    lat: 51.63773
    lng: -3.92965
    radiusM: 35
    images:
      - file: images/copper-smoke.svg
        alt:
          cy: >-
            Dau hanner un mynydd: llethr moel dan fwg simneiau ar y chwith, a glaswellt a bedw ifanc ar y dde.
          en: >-
            Two halves of one hill: a bare slope under chimney smoke on the left, and grass and young birches on the
            right.
    directions:
      cy: >-
        Dilynwch y trac i fyny ac o amgylch y tro i’r chwith. Cadwch i’r chwith wrth y fforch, ac arhoswch ar y prif
        drac am 430 metr arall.
      en: >-
        Follow the track up and round the bend to the left. Keep left at the fork, and stay on the main track for
        another 430 metres.

  - id: kilvey-woodland
    title:
      cy: Coetir Cilfái
      en: Kilvey Woodland
    lat: 51.63565
    lng: -3.92343
    radiusM: 40
    images:
      - file: images/kilvey-woodland.svg
        alt:
          cy: Pelydrau haul ar drac rhwng pinwydd a bedw, a rhaw plentyn wrth ymyl coeden newydd ei phlannu.
          en: Sunbeams on a track between pines and birches, with a child’s spade beside a newly planted tree.
    directions:
      cy: >-
        Ewch yn syth ymlaen ar y trac, sy’n gwyro i’r dde. Anwybyddwch y troad ar y dde, a daliwch ati nes cyrraedd
        ffordd y copa, ar ôl 540 metr.
      en: >-
        Go straight on along the track, which bears right. Ignore the turning on the right, and keep going until you
        meet the summit road, after 540 metres.

  - id: kilvey-heath
    title:
      cy: Y Rhostir
      en: The Heath
    lat: 51.63378
    lng: -3.91673
    radiusM: 40
    images:
      - file: images/kilvey-heath.svg
        alt:
          cy: Ceffyl yn pori ymhlith grug porffor ac eithin melyn, ac ehedydd yn uchel uwch ei ben.
          en: A horse grazes among purple heather and yellow gorse, with a skylark high above.
    directions:
      cy: Trowch i’r dde a dringwch y ffordd am 650 metr, at y mastiau. Gwyliwch am gerbydau.
      en: Turn right and climb the road for 650 metres, to the masts. Watch for vehicles.

  - id: kilvey-summit
    title:
      cy: Y Copa
      en: The Summit
    lat: 51.62907
    lng: -3.92085
    radiusM: 40
    images:
      - file: images/kilvey-summit.svg
        alt:
          cy: Mast dur tal a dau fast llai ar gopa glaswelltog ar fachlud haul, a mynyddoedd yn y pellter.
          en: A tall steel mast and two smaller ones on a grassy summit at sunset, with mountains in the distance.
    directions:
      cy: Dilynwch y trac i’r chwith, tua’r dwyrain, am 200 metr.
      en: Follow the track round to the left, heading east, for 200 metres.

  - id: kilvey-windmill
    title:
      cy: Y Felin Wynt
      en: The Windmill
    lat: 51.62876
    lng: -3.91835
    radiusM: 35
    images:
      - file: images/kilvey-windmill.svg
        alt:
          cy: Cylch isel o gerrig yn y glaswellt uwchben y bae, a rhith gwelw o’r felin a’i hwyliau’n codi ohono.
          en: >-
            A low ring of stones in the grass above the bay, with a pale ghost of the mill and its sails rising from it.
    directions:
      cy: >-
        Cadwch i’r chwith wrth y fforch, tua’r dwyrain, yna dilynwch y llwybr i’r dde ac i lawr y llethr serth. Arhoswch
        wrth y tro siarp i’r dde, ar ôl 480 metr.
      en: >-
        Keep left at the fork, heading east, then follow the path to the right and down the steep slope. Stop at the
        sharp right-hand bend, after 480 metres.

  - id: docks-view
    title:
      cy: Uwchben y Dociau
      en: Above the Docks
    lat: 51.62657
    lng: -3.91457
    radiusM: 40
    images:
      - file: images/docks-view.svg
        alt:
          cy: Dau gerddwr ar lwybr caregog yn edrych dros dai teras a thri doc hir, tua’r Mwmbwls.
          en: Two walkers on a stony path look over terraced houses and three long docks, towards Mumbles.
    directions:
      cy: I orffen, dilynwch y llwybr i’r dde ac i lawr am 360 metr, at y strydoedd cyntaf.
      en: To finish, follow the path to the right and downhill for 360 metres, to the first streets.
