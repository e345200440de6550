kind: audioOnly
title:
  cy: Abertawe o’ch Cadair
  en: Swansea from Your Armchair
summary:
  cy: >-
    Pob un o’r 47 lle, mewn un stori. Mae tref fach wrth droed castell yn dod yn brifddinas copr y byd, yn gwario’i
    ffortiwn, yn goroesi’r bomiau, ac yn gwylio’r coed a’r eogiaid yn dod yn ôl. Rhowch y tegell ymlaen.
  en: >-
    All 47 places, told as one story. A small town below a castle becomes the copper capital of the world, spends its
    fortune, survives the bombs, and watches the trees and the salmon come back. Put the kettle on.
cover:
  file: images/cover.svg
  alt:
    cy: Cadair freichiau, hen set radio a phaned o de wrth ffenestr sy’n edrych dros y bae.
    en: An armchair, an old wireless and a cup of tea at a window that looks over the bay.
points:
  # The town, its river and its coal
  - sameAs: swansea-castle
  - sameAs: kilvey-windmill
  - sameAs: white-rock-works
  - sameAs: smiths-canal
  - sameAs: foxhole-staithes
  - sameAs: mumbles-railway

  # Copperopolis
  - sameAs: morfa-rolling-mill
  - sameAs: morfa-laboratory
  - sameAs: vivian-engine-house
  - sameAs: hafod-limekiln
  - sameAs: copper-quay
  - sameAs: copper-smoke
  - sameAs: john-henry-vivian-statue

  # The Victorian boom
  - sameAs: new-cut
  - sameAs: landore-viaduct
  - sameAs: high-street-station
  - sameAs: wind-street
  - sameAs: swansea-museum
  - sameAs: william-grove
  - sameAs: hussey-vivian-statue

  # What the money bought
  - sameAs: glynn-vivian-gallery
  - sameAs: clyne-castle
  - sameAs: clyne-chapel
  - sameAs: rhododendron-valley
  - sameAs: japanese-bridge

  # The last years of industry, and the war
  - sameAs: bascule-bridge
  - sameAs: docks-view
  - sameAs: helwick-lightship
  - sameAs: merchant-navy-memorial
  - sameAs: mount-pleasant-chapel
  - sameAs: swansea-market
  - sameAs: musgrave-engine-house

  # A city remade
  - sameAs: dylan-thomas-statue
  - sameAs: captain-cat
  - sameAs: old-guildhall
  - sameAs: copper-flame
  - sameAs: lighthouse-tower
  - sameAs: globe-sundial
  - sameAs: ecliptica
  - sameAs: sail-bridge
  - sameAs: morfa-powerhouse

  # Nature returns
  - sameAs: tawe-barrage
  - sameAs: clyne-wood
  - sameAs: kilvey-woodland
  - sameAs: kilvey-heath
  - sameAs: kilvey-summit
  - sameAs: blackpill-shore
