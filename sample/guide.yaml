name:
  cy: Llwybrau Abertawe
  en: Swansea Trails
tagline:
  cy: Chwe thaith drwy’r ddinas a godwyd ar gopr
  en: Six walks through the city that copper built
about:
  cy: |
    Bu Abertawe unwaith yn mwyndoddi hanner copr y byd. Mae’r teithiau hyn yn dilyn yr hanes hwnnw o’r ffwrneisi i’r
    môr, ac ymlaen i’r coed a dyfodd yn ôl. Cerddwch nhw, neu gwrandewch ar y 47 stori gartref.

    ## Canllaw enghreifftiol yw hwn

    - Model iaith a ysgrifennodd y testun, yn Gymraeg ac yn Saesneg. Nid yw hanesydd na golygydd Cymraeg wedi’i wirio.
    - Lleisiau synthetig sy’n darllen y straeon.
    - Nid oes neb wedi cerdded y teithiau eto. Cawsant eu llunio o ddata map 2020, felly dilynwch yr arwyddion ar y ffordd.
    - Model a luniodd y darluniau a’r mapiau hefyd. Argraffiadau yw’r darluniau, ac mae rhai’n dangos y gorffennol. Bras
      yw’r glannau, y coed a’r adeiladau ar y mapiau.

    Cyn ei ryddhau, dylai cyhoeddwr gerdded pob taith, cael golygu’r testun, a rhoi recordiadau a ffotograffau yn lle’r
    lleisiau a’r darluniau.

    ## Cydnabyddiaeth

    Lleoliadau a llwybrau: © [cyfranwyr OpenStreetMap](https://www.openstreetmap.org/copyright) (ODbL), Cadw (Trwydded
    Llywodraeth Agored v3.0), Wikidata ac Open Plaques. Mae’r arfordir yn seiliedig ar ddata’r Arolwg Ordnans a’r Swyddfa
    Ystadegau Gwladol, © Hawlfraint y Goron 2016. Daw llawer o’r ffeithiau o gofnodion Cadw a gwefan [Coflein](https://coflein.gov.uk/cy/).
  en: |
    Swansea once smelted half the world’s copper. These walks follow that story from the furnaces to the sea, and on to
    the woods that grew back. Walk them, or listen to all 47 stories at home.

    ## This is a sample guide

    - A language model wrote the text, in Welsh and in English. No historian or Welsh editor has checked it.
    - The stories are read by synthetic voices.
    - Nobody has walked the routes yet. They were drawn from map data of 2020, so follow the signs on the ground.
    - A model also drew the pictures and maps. The pictures are impressions, and some show the past. Banks, woods and
      buildings on the maps are approximate.

    Before release, a publisher should walk every route, have the text edited, and replace the voices and pictures with
    recordings and photographs.

    ## Credits

    Positions and paths: © [OpenStreetMap contributors](https://www.openstreetmap.org/copyright) (ODbL), Cadw (Open
    Government Licence v3.0), Wikidata and Open Plaques. The coast is based on Ordnance Survey and Office for National
    Statistics data, © Crown copyright 2016. Many of the facts come from Cadw and [Coflein](https://coflein.gov.uk/en/).
accessibilityStatement:
  cy: |
    Gallwch ddarllen pob stori yn ogystal â gwrando arni, yn Gymraeg neu yn Saesneg. Mae’r straeon yn disgrifio’r hyn sydd
    i’w weld, ac mae disgrifiad i bob darlun.

    Yn y Gosodiadau gallwch wneud y testun hyd at ddwywaith ei faint, cynyddu’r cyferbyniad a lleihau symudiad. Nid oes
    rhaid defnyddio map na rhannu eich lleoliad: mae pob taith yn rhestru ei mannau, gyda chyfarwyddiadau ysgrifenedig.
    Os nad yw taith yn addas i chi, mae ei holl straeon ar y daith gartref.

    ## Beth sydd heb ei wirio

    - Nid yw’r canllaw wedi’i brofi gyda phobl anabl, na chyda darllenydd sgrin ar ffôn.
    - Daw’r nodiadau mynediad o fapiau a disgrifiadau, nid o arolwg. Gall fod grisiau neu rwystrau nad ydynt yn sôn amdanynt.
    - Gall y lleisiau synthetig fod yn anodd eu deall, ac maent yn camynganu rhai enwau.
  en: |
    You can read every story as well as hear it, in Welsh or English. The stories describe what there is to see, and every
    picture has a description.

    In Settings you can make the text up to twice its size, raise the contrast and reduce motion. You do not have to use
    a map or share your location: each walk lists its places, with written directions. If a walk does not suit you, all
    its stories are on the at-home trail.

    ## What has not been checked

    - The guide has not been tested with disabled people, or with a screen reader on a phone.
    - The access notes come from maps and descriptions, not from a survey. There may be steps or barriers that they miss.
    - The synthetic voices can be hard to follow, and they mispronounce some names.
cover:
  file: images/cover.svg
  alt:
    cy: Afon Tawe yn ymdroelli heibio i simneiau’r gweithfeydd copr at Fae Abertawe, rhwng Mynydd Cilfái a’r Mwmbwls.
    en: The Tawe winds past copperworks chimneys to Swansea Bay, between Kilvey Hill and Mumbles.
trails: [hafod-morfa, white-rock, victorian-town, maritime-sculptures, kilvey-hill, clyne, at-home]
imageCredit:
  cy: Darlun gan fodel iaith
  en: Illustration by a language model
map:
  data: map.geojson
  credit:
    cy: Lleoliadau © cyfranwyr OpenStreetMap, Cadw
    en: Positions © OpenStreetMap contributors, Cadw
