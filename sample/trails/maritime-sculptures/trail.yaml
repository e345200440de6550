kind: walk
theme: sculptural
title:
  cy: Cerfluniau’r Ardal Forol
  en: Maritime Quarter Sculptures
summary:
  cy: >-
    Bardd, capten dall, fflam o gopr a goleudy na fu erioed ar graig. Mae’r gylchdaith hon yn mynd o amgylch hen Ddoc y
    De ac ar hyd y traeth, drwy oriel awyr agored. Mae’n dechrau ac yn gorffen yn Sgwâr Dylan Thomas.
  en: >-
    A poet, a blind captain, a copper flame and a lighthouse that never stood on a rock. This circular walk goes round
    the old South Dock and along the beach, through an open-air gallery. It starts and ends in Dylan Thomas Square.
accessNotes:
  cy: >-
    Cylchdaith wastad ar geiau wedi’u palmantu a phromenâd a rennir â beiciau. Byddwch yn croesi un ffordd ddwywaith.
    Mae’r bont droed yn agor i gychod, felly efallai y bydd rhaid aros. Mae dŵr y doc yn ddwfn, a gall tywod chwythu
    dros y promenâd. Nid oes neb wedi gwirio’r daith am risiau na rhwystrau.
  en: >-
    A level circuit on paved quays and a promenade shared with bicycles. You cross one road twice. The footbridge opens
    for boats, so you may have to wait. The dock is deep, and sand can blow across the promenade. Nobody has checked the
    route for steps or barriers.
cover:
  file: images/cover.svg
  alt:
    cy: Marina’n llawn mastiau, gyda thŷ pwmpio o frics coch, tŵr gwyn tal a ffigwr efydd ar y cei.
    en: A marina full of masts, with a red-brick pump house, a tall white tower and a bronze figure on the quay.
route: route.gpx
points:
  - id: dylan-thomas-statue
    title:
      cy: Cerflun Dylan Thomas
      en: Statue of Dylan Thomas
    lat: 51.61654
    lng: -3.93718
    radiusM: 30
    images:
      - file: images/dylan-thomas-statue.svg
        alt:
          cy: Cerflun efydd o ddyn ifanc â gwallt cyrliog ar flaen ei gadair ger y marina, a’i liniau’n sgleinio.
          en: A bronze of a curly-haired young man with shining knees, on the edge of his chair beside the marina.
    directions:
      cy: Gan wynebu’r dŵr, ewch i’r chwith ar hyd y cei am 70 metr, yna i’r dde dros y bont droed.
      en: Facing the water, go left along the quay for 70 metres, then right over the footbridge.

  - id: captain-cat
    title:
      cy: Capten Cat
      en: Captain Cat
    lat: 51.61642
    lng: -3.93602
    radiusM: 25
    images:
      - file: images/captain-cat.svg
        alt:
          cy: Cerflun efydd o gapten barfog mewn cap pig, yn dal cloch ar raff, ar gei ar fachlud haul.
          en: A bronze of a bearded captain in a peaked cap, holding a bell on a rope, on a quay at sunset.
    directions:
      cy: O’r bont, trowch i’r dde ar hyd y cei. Cadwch y dŵr ar y dde o amgylch dwy gornel, am 210 metr.
      en: From the bridge, turn right along the quay. Keep the water on your right round two corners, for 210 metres.

  - id: john-henry-vivian-statue
    title:
      cy: Cerflun John Henry Vivian
      en: Statue of John Henry Vivian
    lat: 51.61536
    lng: -3.93757
    radiusM: 30
    images:
      - file: images/john-henry-vivian-statue.svg
        alt:
          cy: Cerflun efydd tywyll o ddyn mewn clogyn ar bedestal llwyd, a fflatiau a mastiau y tu ôl iddo.
          en: A dark bronze of a man in a cloak on a grey pedestal, with flats and masts behind.
    directions:
      cy: >-
        Trowch eich cefn ar y dŵr a chroesi’r sgwâr at y ffordd. Ewch i’r chwith am 50 metr, yna croeswch a throi i’r
        dde tua’r môr. Trowch i’r dde ar y promenâd.
      en: >-
        Turn your back on the water and cross the square to the road. Go left for 50 metres, then cross and turn right
        towards the sea. Turn right on the promenade.

  - id: ecliptica
    title:
      cy: Ecliptica a’r Arsyllfa
      en: Ecliptica and the Observatory
    lat: 51.61415
    lng: -3.93667
    radiusM: 30
    images:
      - file: images/ecliptica.svg
        alt:
          cy: >-
            Arsyllfa yn y twyni gyda’r hwyr: tŵr â chromen wen, a thŵr main â ffigwr metel ar ei ben.
          en: >-
            An observatory in the dunes at twilight: a tower with a white dome, and a slim tower topped by a metal
            figure.
    directions:
      cy: Dilynwch y promenâd am 150 metr, gyda’r môr ar y chwith.
      en: Follow the promenade for 150 metres, with the sea on your left.

  - id: lighthouse-tower
    title:
      cy: Tŵr y Goleudy
      en: Lighthouse Tower
    lat: 51.61411
    lng: -3.93884
    radiusM: 30
    images:
      - file: images/lighthouse-tower.svg
        alt:
          cy: Colofn fain o garreg wen ger y traeth, ac arni lusern gywrain, las a chopr, gyda chlychau bach.
          en: A slim white stone shaft by the beach, topped by an intricate blue and copper lantern with small bells.
    directions:
      cy: Ewch ymlaen ar hyd y promenâd am 110 metr, at y cylch nesaf o balmant.
      en: Carry on along the promenade for 110 metres, to the next paved circle.

  - id: globe-sundial
    title:
      cy: Deial Haul y Glôb
      en: Globe Sundial
    lat: 51.61394
    lng: -3.94044
    radiusM: 30
    images:
      - file: images/globe-sundial.svg
        alt:
          cy: Glôb efydd ar ogwydd, ag esgyll tenau, ar y promenâd, a’r bae y tu ôl iddo.
          en: A tilted bronze globe with thin fins on the promenade, with the bay behind.
    directions:
      cy: Daliwch ati am 110 metr arall, at y ddau geiliog gwynt.
      en: Keep going for another 110 metres, to the pair of weather vanes.

  - id: copper-flame
    title:
      cy: Y Fflam Gopr
      en: Copper Flame
    lat: 51.61361
    lng: -3.94191
    radiusM: 30
    images:
      - file: images/copper-flame.svg
        alt:
          cy: Dwy golofn â disgiau gwyrddlas o bobtu bwlch i’r traeth. Mae fflam gopr ar un a llong gopr ar y llall.
          en: >-
            Two columns with blue-green discs flank a gap to the beach. One carries a copper flame, the other a copper
            ship.
    directions:
      cy: >-
        Trowch i’r dde, oddi wrth y môr, ac i’r chwith ar hyd y ffordd. Ar ôl 80 metr, croeswch at gornel y doc.
        Cerddwch o’i amgylch, gyda’r dŵr ar y dde, am 470 metr.
      en: >-
        Turn right, away from the sea, and left along the road. After 80 metres, cross to the corner of the dock. Walk
        round it, with the water on your right, for 470 metres.

  - id: helwick-lightship
    title:
      cy: Goleulong Helwick
      en: Helwick Lightship
    lat: 51.61607
    lng: -3.93934
    radiusM: 30
    images:
      - file: images/helwick-lightship.svg
        alt:
          cy: Goleulong goch â thŵr llusern, wrth ymyl tynfad du, o flaen amgueddfa a warws brics.
          en: A red lightship with a lantern tower, beside a black tug, in front of a museum and a brick warehouse.
    directions:
      cy: >-
        Ewch ymlaen ar hyd y cei, heibio i Amgueddfa Genedlaethol y Glannau. Byddwch yn ôl yn Sgwâr Dylan Thomas ar ôl
        170 metr.
      en: >-
        Carry on along the quay, past the National Waterfront Museum. You will be back in Dylan Thomas Square after 170
        metres.
