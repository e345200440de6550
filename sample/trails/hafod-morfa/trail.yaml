kind: walk
theme: industrial
title:
  cy: Gwaith Copr yr Hafod-Morfa
  en: Hafod-Morfa Copperworks
summary:
  cy: >-
    Bu’r tro hwn yn afon Tawe unwaith yn ganolbwynt masnach gopr y byd. Crwydrwch rhwng y melinau, y tai injan a’r
    simneiau sy’n dal i sefyll, yna dilynwch yr afon at draphont Brunel. Mae’r daith yn dechrau ger safle Parcio a
    Theithio Glandŵr.
  en: >-
    This bend of the Tawe was once the centre of the world’s copper trade. Wander among the mills, engine houses and
    chimneys that still stand, then follow the river to Brunel’s viaduct. The walk starts beside Landore Park and Ride.
accessNotes:
  cy: >-
    Taith un ffordd ar balmentydd a llwybr glan afon. Mae llethr i lawr at yr afon, a gall y tir fod yn anwastad ger y
    tai injan. Rhaid croesi ffordd brysur ger y stadiwm, sy’n llawn pobl ar ddiwrnod gêm. Mae’r dŵr yn ddwfn, a gall
    gwaith adfer gau llwybrau. Nid oes neb wedi gwirio’r daith am risiau na rhwystrau.
  en: >-
    A one-way walk on pavements and a riverside path. There is a slope down to the river, and the ground can be uneven
    by the engine houses. You cross a busy road by the stadium, which is crowded on match days. The water is deep, and
    restoration work can close paths. Nobody has checked the route for steps or barriers.
cover:
  file: images/cover.svg
  alt:
    cy: Dwy simnai frics dal a thai injan o garreg ar lan yr afon, a llong dri mast wrth y cei.
    en: Two tall brick chimneys and stone engine houses beside the river, with a three-masted ship at the quay.
route: route.gpx
points:
  - id: morfa-rolling-mill
    title:
      cy: Melin Rolio’r Morfa
      en: Morfa Rolling Mill
    lat: 51.64008
    lng: -3.9378
    radiusM: 30
    images:
      - file: images/morfa-rolling-mill.svg
        alt:
          cy: Sied garreg hir â tho coch a rhes o fwâu, a wagen o ddalennau copr yn yr iard.
          en: A long stone shed with a red roof and a row of arches, and a wagon of copper sheets in the yard.
    directions:
      cy: >-
        Dilynwch y palmant tua’r de, gyda’r felin ar y chwith. Cadwch i’r chwith lle mae’r ffordd yn fforchio. Mae tŵr y
        cloc tua 100 metr i ffwrdd.
      en: >-
        Follow the pavement south, with the mill on your left. Keep left where the road forks. The clock turret is about
        100 metres away.

  - id: morfa-powerhouse
    title:
      cy: Y Pwerdy
      en: The Powerhouse
    lat: 51.63925
    lng: -3.93725
    radiusM: 30
    images:
      - file: images/morfa-powerhouse.svg
        alt:
          cy: >-
            Neuadd garreg yn y gwyll, gyda ffenestri wedi’u goleuo a thŵr cloc gwyn. O’i blaen mae llestr distyllu copr
            a chasgenni.
          en: A stone hall at dusk, with lit windows and a white clock turret. A copper still and casks stand in front.
    directions:
      cy: Ewch yn eich blaen ar hyd y palmant am 75 metr. Mae’r labordy ar y chwith.
      en: Carry on along the pavement for 75 metres. The laboratory is on your left.

  - id: morfa-laboratory
    title:
      cy: Y Labordy
      en: The Laboratory
    lat: 51.63863
    lng: -3.9368
    radiusM: 30
    images:
      - file: images/morfa-laboratory.svg
        alt:
          cy: Adeilad sgwâr, deulawr, o garreg lwyd, gyda fframiau addurnedig i’w ffenestri, ger dau biler gât.
          en: A square, two-storey building of grey stone with ornate window surrounds, beside two gate piers.
    directions:
      cy: Daliwch ati tua’r de am 100 metr, at y gyffordd nesaf. Mae’r odyn galch ar ochr dde’r ffordd.
      en: Keep going south for 100 metres, to the next junction. The limekiln is on the right of the road.

  - id: hafod-limekiln
    title:
      cy: Yr Odyn Galch a’r Gamlas
      en: The Limekiln and the Canal
    lat: 51.63781
    lng: -3.93621
    radiusM: 25
    images:
      - file: images/hafod-limekiln.svg
        alt:
          cy: Odyn fyrdew o garreg dywyll, gyda bwa wrth ei throed ac eiddew ar ei phen, ger wal o flociau du.
          en: A squat kiln of dark stone, with an arch at its foot and ivy on top, beside a wall of black blocks.
    directions:
      cy: Trowch i’r chwith i mewn i safle’r gwaith. Ar ôl 60 metr, cymerwch y llwybr ar y dde tuag at y simneiau.
      en: Turn left into the works site. After 60 metres, take the path on the right towards the chimneys.

  - id: vivian-engine-house
    title:
      cy: Tŷ Injan Vivian
      en: Vivian Engine House
    lat: 51.63794
    lng: -3.93537
    radiusM: 25
    images:
      - file: images/vivian-engine-house.svg
        alt:
          cy: Tŷ injan tal a chul, gyda ffenestri crwn a ffenestri bwaog, wrth ymyl simnai frics.
          en: A tall, narrow engine house with round and arched windows, next to a brick chimney.
    directions:
      cy: Dilynwch y llwybr i’r chwith am 30 metr, yna trowch yn siarp i’r dde a mynd i lawr at yr afon.
      en: Follow the path to the left for 30 metres, then turn sharp right and go down to the river.

  - id: musgrave-engine-house
    title:
      cy: Tŷ Injan Musgrave
      en: Musgrave Engine House
    lat: 51.63749
    lng: -3.93475
    radiusM: 25
    images:
      - file: images/musgrave-engine-house.svg
        alt:
          cy: Olwyn rydlyd enfawr a rhes o roleri haearn o flaen tŷ injan a simnai dal.
          en: A huge rusty flywheel and a line of iron rollers in front of an engine house and a tall chimney.
    directions:
      cy: Trowch i’r chwith ar lwybr yr afon, gyda’r dŵr ar y dde, a cherddwch 80 metr.
      en: Turn left on the riverside path, with the water on your right, and walk 80 metres.

  - id: copper-quay
    title:
      cy: Y Cei Copr
      en: The Copper Quay
    lat: 51.63794
    lng: -3.93375
    radiusM: 30
    images:
      - file: images/copper-quay.svg
        alt:
          cy: Llong dri mast yn dadlwytho mwyn wrth gei carreg ar fachlud haul, a simneiau’n mygu y tu ôl iddi.
          en: A three-masted barque unloads ore at a stone quay at sunset, with smoking chimneys behind.
    directions:
      cy: Dilynwch yr afon o dan bont y ffordd ac o amgylch y tro hir. Mae’r hen bont ar y dde ar ôl tua 500 metr.
      en: >-
        Follow the river under the road bridge and round the long bend. The old bridge is on your right after about 500
        metres.

  - id: bascule-bridge
    title:
      cy: Pont Wrthbwys y Morfa
      en: Morfa Bascule Bridge
    lat: 51.64129
    lng: -3.93198
    radiusM: 30
    images:
      - file: images/bascule-bridge.svg
        alt:
          cy: Pont reilffordd gul ar goesau pren, ac un rhychwant dur wedi codi i adael cwch hwylio drwodd.
          en: A narrow railway bridge on timber trestles, with one steel span tilted up to let a sailing boat through.
    directions:
      cy: >-
        Dilynwch y llwybr at y ffordd a’i chroesi’n ofalus. Ewch ymlaen am 350 metr, gyda’r stadiwm ar y chwith a’r afon
        ar y dde.
      en: >-
        Follow the path to the road and cross with care. Go on for 350 metres, with the stadium on your left and the
        river on your right.

  - id: landore-viaduct
    title:
      cy: Traphont Glandŵr
      en: Landore Viaduct
    lat: 51.64486
    lng: -3.93434
    radiusM: 30
    images:
      - file: images/landore-viaduct.svg
        alt:
          cy: Trên stêm gwyrdd yn croesi traphont uchel dros yr afon, uwchben coed helyg a llwybr.
          en: A green steam train crosses a high viaduct over the river, above willows and a path.
