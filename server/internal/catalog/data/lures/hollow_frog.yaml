id: hollow_frog
name: Hollow-body frog
category: topwater
summary: >-
  A soft, weedless floater that crosses mats and pads where nothing else can go.
appeal: >-
  A hollow-body frog rides over the thickest cover without fouling, right above bass that live in the shade.
aliases:
  - frog
  - hollow frog
  - hollow body
  - hollow body frog
  - topwater frog
  - popping frog
  - spro frog
  - bronzeye
  - pad crasher
  - scum frog
  - toad
  - horny toad
  - ribbit
  - rat

waterColumn: surface
pace: medium
depthFt: { min: 0, max: 0 }
waterTempC: { min: 14, idealMin: 20, idealMax: 33, max: 42 }
traits: [sun_tolerant]
ratings:
  seasons: { winter: 0, pre_spawn: 2.5, spawn: 7, post_spawn: 9, summer: 9.5, fall: 9 }
  clarities: { clear: 8.5, stained: 10, muddy: 7 }
  smallmouth: 2
techniques:
  - name: Frogging
    structures: { matted_vegetation: 10, lily_pads: 10, grass: 7.5, laydowns: 5, brush_piles: 4.5 }
  - name: Skipping docks
    structures: { docks: 5 }

sizes: { shallow: 1/2 oz, middle: 5/8 oz, deep: 5/8 oz }
signatureColor: Leopard frog
colors:
  clear: { bright: Leopard frog, low: Bluegill }
  stained: { bright: White, low: Black }
  muddy: { bright: Black, low: Black }
gear:
  rod: 7 ft 4 in, heavy
  reel: Baitcaster, 8.1:1
  line: 65 lb braid

retrieves:
  - id: hollow_frog_walk_in_place
    name: Walk in place
    description: >-
      With the tip down, tap very slack line so the frog swings left and right while hardly moving
      ahead. Feel the fish before you set. For edges and any open pocket beside cover.
    diagram: { motion: walk, waterColumn: surface, cover: grass }
    pace: medium

  - id: hollow_frog_scoot_the_mat
    name: Scoot the mat
    description: >-
      Hold the rod at ten o’clock and bounce it along in short hops that dent the canopy, resting
      two seconds on thin spots. Cast back to any blowhole. Bass under a mat track it by those
      dents.
    diagram: { motion: stop_and_go, waterColumn: surface, cover: mat }
    pace: medium
    structures: [matted_vegetation]

  - id: hollow_frog_pad_to_pad
    name: Pad to pad
    description: >-
      Ease it onto a leaf with a raised tip, wait, then plop it into the next gap and leave it for a
      count of five. Use it when pads twitch but nothing chases.
    diagram: { motion: twitch_and_pause, waterColumn: surface, cover: mat }
    pace: slow
    structures: [lily_pads]

  - id: hollow_frog_skip_the_shade
    name: Skip the shade
    description: >-
      Fire it sidearm under the overhang, let it sit a beat and work it out with quick, low
      twitches. It finds a surface bite in the middle of a bright day.
    diagram: { motion: skip, waterColumn: surface, cover: dock }
    pace: medium
    structures: [docks, laydowns, brush_piles]

  - id: hollow_frog_search_and_chug
    name: Search and chug
    description: >-
      Make long casts and keep it moving with hard, rapid pulls, rod at nine o’clock. Use it to get
      fish to show themselves in a huge field, then slow down there.
    diagram: { motion: burn, waterColumn: surface, cover: mat }
    pace: fast
    structures: [matted_vegetation, lily_pads, grass]
    cues: [warm_water]
