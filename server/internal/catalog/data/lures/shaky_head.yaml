id: shaky_head
name: Shaky head
category: finesse
summary: >-
  A straight worm on a stand-up jighead. A limit-filler on rock, docks and brush.
appeal: >-
  A slim worm waving on the bottom keeps getting bites when the fishing turns tough.
aliases:
  - shakey head
  - shakyhead
  - shakeyhead
  - shaky
  - jig worm
  - jigworm
  - jighead worm
  - trick worm
  - finesse worm
  - spot remover

waterColumn: bottom
pace: slow
depthFt: { min: 3, max: 30 }
waterTempC: { min: 1, idealMin: 9, idealMax: 31, max: 42 }
ratings:
  seasons: { winter: 7, pre_spawn: 7.5, spawn: 8.5, post_spawn: 8.5, summer: 8, fall: 7.5 }
  clarities: { clear: 10, stained: 8.5, muddy: 3.5 }
  smallmouth: 6
techniques:
  - name: Shaking on bottom
    structures:
      rock: 9
      points: 9
      brush_piles: 9
      riprap: 9
      bluffs: 8.5
      bridges: 8.5
      humps: 8
      ledges: 7.5
      creek_channels: 7.5
      laydowns: 7
      flats: 7
      standing_timber: 7
  - name: Skipping docks
    structures: { docks: 9 }

sizes: { shallow: 1/8 oz, middle: 3/16 oz, deep: 1/4 oz }
signatureColor: Green pumpkin
colors:
  clear: { bright: Watermelon red, low: Green pumpkin }
  stained: { bright: Green pumpkin, low: Junebug }
  muddy: { bright: Junebug, low: Black }
gear:
  rod: 7 ft 1 in, medium
  reel: Spinning, 2500
  line: 15 lb braid, 10 lb leader

retrieves:
  - id: shaky_head_shake_and_slide
    name: Shake and slide
    description: >-
      Keep the head on the bottom, jiggle slack at ten o’clock for three seconds, then pull it
      forward a little. Check for weight after the first fall. The everyday cadence for a slow bite.
    diagram: { motion: shake, waterColumn: bottom, cover: rock }
    pace: medium

  - id: shaky_head_no_shake_drag
    name: No-shake drag
    description: >-
      Hold the rod low and to the side and creep it along with no added action, stopping at each
      bump. In cold water, a quivering worm looks too lively.
    diagram: { motion: drag, waterColumn: bottom, cover: rock }
    pace: slow
    cues: [cold_water]

  - id: shaky_head_shoot_the_slips
    name: Shoot the slips
    description: >-
      Skip it into an empty slip, let it fall on an open bail and tap it out past each post with the
      tip level. For bass on the bottom under docks at midday.
    diagram: { motion: skip, waterColumn: bottom, cover: dock }
    pace: medium
    structures: [docks]

  - id: shaky_head_snap_it_loose
    name: Snap it loose
    description: >-
      Let the head catch on a stone, load the raised tip lightly and pop it free so the worm jumps.
      Warm-water bass, spotted bass most of all, grab it as it drops.
    diagram: { motion: hop, waterColumn: bottom, cover: rock }
    pace: fast
    structures: [rock, riprap, bluffs]
    cues: [warm_water]
