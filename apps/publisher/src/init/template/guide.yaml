# Settings for the whole guide. A line that starts with # is a comment: remove the # to use it.
# "cy" is Welsh and "en" is English. Put quotation marks around text that holds a colon or a #.

name:
  cy: Ein llwybrau
  en: Our trails

tagline:
  cy: Teithiau cerdded a straeon o'n hardal ni
  en: Walks and stories from our area

# The About page. A blank line starts a new paragraph, and **this** is bold.
# about:
#   cy: |
#     Pwy ydym ni, a sut i gysylltu â ni.
#   en: |
#     Who we are, and how to contact us.

# accessibilityStatement:
#   cy: |
#     Mae trawsgrifiad ar gael ar gyfer pob recordiad.
#   en: |
#     Every recording has a transcript.

# The picture that shows while the app opens.
# cover:
#   file: images/cover.jpg
#   alt:
#     cy: Y dref o'r bryn
#     en: The town from the hill

# The credit for every picture that has none of its own.
# imageCredit: Your organisation

# Streets, water and parks for the offline maps. At openstreetmap.org, choose Export, select an area a little
# larger than your walks, and save the file in this folder. Without it, maps show only the route and its pins.
# map:
#   data: map.osm

# Each folder in "trails" is one trail. Name them here to set their order in the app.
# trails:
#   - example

# Set this to true to publish before everything is translated. The app then shows the other language.
allowMissingTranslations: false
