kind: walk
theme: victorian
title:
  cy: Abertawe Oes Fictoria
  en: Victorian Swansea
summary:
  cy: >-
    Beth wnaeth Abertawe â’i harian copr? Dewch o hyd i’r oriel, y capel, y banciau a’r amgueddfa a oroesodd y Blitz, a
    blaswch gocos yn y farchnad ar y ffordd. Mae’r daith yn dechrau o flaen yr orsaf drenau.
  en: >-
    What did Swansea do with its copper money? Find the gallery, chapel, banks and museum that outlived the Blitz, and
    taste cockles in the market on the way. The walk starts in front of the railway station.
accessNotes:
  cy: >-
    Taith un ffordd ar balmentydd a strydoedd i gerddwyr, ar i lawr yn raddol gan mwyaf. Mae sawl ffordd brysur i’w
    chroesi: defnyddiwch y croesfannau. Mae Stryd y Gwynt yn swnllyd gyda’r nos. Holwch am oriau agor yr oriel, y
    farchnad a’r amgueddfa. Nid oes neb wedi gwirio’r daith am risiau na chyrbau isel.
  en: >-
    A one-way walk on pavements and pedestrian streets, mostly gently downhill. There are several busy roads to cross:
    use the crossings. Wind Street is noisy at night. Check opening times for the gallery, market and museum. Nobody has
    checked the route for steps or dropped kerbs.
cover:
  file: images/cover.svg
  alt:
    cy: Stryd o adeiladau Fictoraidd yn y gwyll, gyda lampau nwy, cerbyd a cheffyl, a’r castell yn y pen draw.
    en: A street of Victorian buildings at dusk, with gas lamps, a horse-drawn cab and the castle at the far end.
route: route.gpx
points:
  - id: high-street-station
    title:
      cy: Gorsaf y Stryd Fawr
      en: High Street Station
    lat: 51.62507
    lng: -3.94141
    radiusM: 35
    images:
      - file: images/high-street-station.svg
        alt:
          cy: Gorsaf lydan o garreg olau, gyda chloc a ffenestri tal, a theithwyr ac injan stêm werdd gerllaw.
          en: >-
            A broad station of pale stone with a clock and tall windows, with travellers and a green steam engine
            alongside.
    directions:
      cy: >-
        Croeswch y Stryd Fawr a dilynwch Heol Alexandra wrth iddi wyro i’r chwith, dros y gyffordd fawr. Mae’r oriel ar
        y dde ar ôl 250 metr.
      en: >-
        Cross High Street and follow Alexandra Road as it bends left, over the big junction. The gallery is on your
        right after 250 metres.

  - id: glynn-vivian-gallery
    title:
      cy: Oriel Gelf Glynn Vivian
      en: Glynn Vivian Art Gallery
    lat: 51.62371
    lng: -3.94414
    radiusM: 30
    images:
      - file: images/glynn-vivian-gallery.svg
        alt:
          cy: Oriel o frics coch a charreg lliw mêl, gyda cholofnau a drws bwaog.
          en: A gallery of red brick and honey-coloured stone, with columns and an arched doorway.
    directions:
      cy: Ewch ymlaen ar hyd Heol Alexandra i Grove Place. Mae gorsaf yr heddlu ar y dde ar ôl 200 metr.
      en: Carry on along Alexandra Road into Grove Place. The police station is on your right after 200 metres.

  - id: william-grove
    title:
      cy: William Grove a’r Gell Danwydd
      en: William Grove and the Fuel Cell
    lat: 51.62223
    lng: -3.94565
    radiusM: 30
    images:
      - file: images/william-grove.svg
        alt:
          cy: >-
            Batri nwy Grove: rhes o jariau a thiwbiau gwydr wedi’u cysylltu â gwifrau, a phlac glas ar y wal.
          en: >-
            Grove’s gas battery: a row of glass jars and tubes joined by wires, with a blue plaque on the wall.
    directions:
      cy: >-
        Wrth y gyffordd, croeswch a throi i’r chwith i lawr Dynevor Place. Ar y gwaelod, trowch i’r dde i Ffordd y
        Brenin. Mae’r capel ar y gornel.
      en: >-
        At the junction, cross and turn left down Dynevor Place. At the bottom, turn right into the Kingsway. The chapel
        is on the corner.

  - id: mount-pleasant-chapel
    title:
      cy: Capel Mount Pleasant
      en: Mount Pleasant Chapel
    lat: 51.62105
    lng: -3.94507
    radiusM: 30
    images:
      - file: images/mount-pleasant-chapel.svg
        alt:
          cy: Capel o garreg lliw mêl, gyda phedair colofn fawr o dan dalcen trionglog, rhwng siopau plaen.
          en: A honey-coloured chapel with four great columns under a triangular pediment, between plain shops.
    directions:
      cy: >-
        Croeswch Ffordd y Brenin a chymryd y stryd gyntaf ar y chwith. Mae mynedfa’r farchnad yn ei phen draw, ar Stryd
        Rhydychen.
      en: >-
        Cross the Kingsway and take the first street on the left. The market entrance is at the far end, on Oxford
        Street.

  - id: swansea-market
    title:
      cy: Marchnad Abertawe
      en: Swansea Market
    lat: 51.61989
    lng: -3.94497
    radiusM: 30
    images:
      - file: images/swansea-market.svg
        alt:
          cy: Stondin yn gwerthu cocos, bara lawr a phice ar y maen, o dan do bwaog o ddur a gwydr.
          en: A stall selling cockles, laverbread and Welsh cakes, under an arched roof of steel and glass.
    directions:
      cy: >-
        Gan wynebu’r farchnad, ewch i’r chwith ar hyd Stryd Rhydychen, yna cymerwch y troad cyntaf ar y dde. Cerddwch
        200 metr, gan fynd heibio i Eglwys y Santes Fair ar y chwith.
      en: >-
        Facing the market, go left along Oxford Street, then take the first right. Walk 200 metres, passing St Mary’s
        Church on your left.

  - id: hussey-vivian-statue
    title:
      cy: Cerflun Henry Hussey Vivian
      en: Statue of Henry Hussey Vivian
    lat: 51.61848
    lng: -3.94321
    radiusM: 30
    images:
      - file: images/hussey-vivian-statue.svg
        alt:
          cy: Cerflun efydd o ddyn barfog ar bedestal uchel, a choed a thŵr eglwys y tu ôl iddo.
          en: A bronze of a bearded man on a tall pedestal, with trees and a church tower behind.
    directions:
      cy: >-
        Trowch i’r chwith ar hyd ochr bellaf yr eglwys, ac i’r chwith eto ar Ffordd y Dywysoges. Ar ôl 90 metr, trowch
        i’r dde ar hyd ymyl Sgwâr y Castell.
      en: >-
        Turn left along the far side of the church, and left again on Princess Way. After 90 metres, turn right along
        the edge of Castle Square.

  - id: swansea-castle
    title:
      cy: Castell Abertawe
      en: Swansea Castle
    lat: 51.62011
    lng: -3.94154
    radiusM: 30
    images:
      - file: images/swansea-castle.svg
        alt:
          cy: Adfail castell ar lawnt, gyda rhes o fwâu bach a thŵr crwn ar ei ben, a thŵr gwydr y tu ôl iddo.
          en: A ruined castle on a lawn, topped by a row of small arches and a round turret, with a glass tower behind.
    directions:
      cy: Trowch i’r dde i lawr Stryd y Gwynt. Ar ôl 130 metr, chwiliwch am fwa cul ar y dde.
      en: Turn right down Wind Street. After 130 metres, look for a narrow archway on your right.

  - id: wind-street
    title:
      cy: Stryd y Gwynt
      en: Wind Street
    lat: 51.6194
    lng: -3.94015
    radiusM: 30
    images:
      - file: images/wind-street.svg
        alt:
          cy: Rhes o hen fanciau a thafarnau o garreg, plastr lliw a brics, gyda bwa cul a byrddau caffi.
          en: A row of old banks and inns in stone, coloured plaster and brick, with a narrow archway and café tables.
    directions:
      cy: >-
        Ar waelod y stryd, croeswch y ffordd ddeuol wrth y goleuadau. Trowch i’r dde o flaen adeilad brics coch
        Ymddiriedolaeth yr Harbwr. Ar ôl 110 metr, mae’r amgueddfa ar y dde.
      en: >-
        At the foot of the street, cross the dual carriageway at the lights. Turn right in front of the red-brick
        Harbour Trust building. After 110 metres, the museum is on your right.

  - id: swansea-museum
    title:
      cy: Amgueddfa Abertawe
      en: Swansea Museum
    lat: 51.61798
    lng: -3.93792
    radiusM: 30
    images:
      - file: images/swansea-museum.svg
        alt:
          cy: Adeilad tebyg i deml Roegaidd, gyda phedair colofn a grisiau, y tu ôl i lawnt a rheiliau du.
          en: A building like a Greek temple, with four columns and steps, behind a lawn and black railings.
    directions:
      cy: >-
        Ewch yn ôl at y gornel a dilynwch Cambrian Place, heibio i’r teras brics, i’w ben draw. Trowch i’r chwith, ac ar
        ôl 90 metr i’r chwith eto i Somerset Place.
      en: >-
        Go back to the corner and follow Cambrian Place, past the brick terrace, to its end. Turn left, and after 90
        metres left again into Somerset Place.

  - id: old-guildhall
    title:
      cy: Hen Neuadd y Dref
      en: The Old Guildhall
    lat: 51.619
    lng: -3.93583
    radiusM: 30
    images:
      - file: images/old-guildhall.svg
        alt:
          cy: Adeilad deulawr crand yng ngolau’r hwyr, gyda ffenestri bwaog tal rhwng colofnau.
          en: A grand two-storey building in evening light, with tall arched windows between columns.
