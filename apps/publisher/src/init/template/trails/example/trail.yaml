# An example trail. Copy this folder to start another, or let "trails import" make one from your route and a
# sheet of places. Delete this folder when you no longer need it.

kind: walk # or audioOnly, for a trail to hear at home
theme: natural # or industrial, victorian or sculptural; you can leave it out

title:
  cy: Llwybr enghreifftiol
  en: Example trail

summary:
  cy: Taith fer sy'n dangos sut mae llwybr yn gweithio.
  en: A short walk that shows how a trail works.

accessNotes:
  cy: Nodwch yma unrhyw risiau, llethrau, gatiau a thoiledau.
  en: Note any steps, slopes, gates and toilets here.

# Use photos as they come from the camera. Publishing turns them upright, resizes them and removes their location.
cover:
  file: images/hills.svg
  alt: # what it shows, for someone who cannot see it
    cy: Llwybr yn troelli rhwng bryniau gwyrdd
    en: A path winding between green hills
  credit: Heritage Trail Guide

route: route.gpx # the line to follow: GPX, KML, KMZ or GeoJSON

# The points, in walking order. A point's words go in text/ID.cy.md and text/ID.en.md.
points:
  - id: example-start # never change an id after printing signs
    title:
      cy: Y man cychwyn
      en: The start
    lat: 51.6143 # where a walker stands
    lng: -3.937
    radiusM: 30 # the narration starts within this many metres
    images: # as many as you like, each written like the cover
      - file: images/hills.svg
        alt:
          cy: Llwybr yn troelli rhwng bryniau gwyrdd
          en: A path winding between green hills
        credit: Heritage Trail Guide
    # Your recordings: MP3, AAC (.m4a) or WAV. Until you have them, "trails narrate" makes drafts from the text.
    # audio:
    #   cy: audio/start-cy.m4a
    #   en: audio/start-en.m4a
    directions: # to the next point
      cy: Dilynwch y llwybr tua'r gorllewin.
      en: Follow the path west.

  - id: example-finish
    title:
      cy: Diwedd y daith
      en: The finish
    lat: 51.6136
    lng: -3.9425
