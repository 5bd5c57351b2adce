id: hair_jig
name: Hair jig
category: jig
summary: >-
  Marabou or bucktail that breathes with almost no movement. A smallmouth and cold-water specialty.
appeal: >-
  Hair keeps moving when the jig barely does, which fools wary fish in clean water.
aliases:
  - marabou jig
  - marabou
  - bucktail
  - bucktail jig
  - preacher jig
  - feather jig
  - float n fly
  - float and fly
  - fly

waterColumn: middle
pace: medium
depthFt: { min: 2, max: 20 }
waterTempC: { min: -6, idealMin: 3, idealMax: 21, max: 32 }
traits: [exposed_hooks, wind_sensitive]
ratings:
  seasons: { winter: 7, pre_spawn: 7.5, spawn: 7, post_spawn: 7.5, summer: 4.5, fall: 4.5 }
  clarities: { clear: 9, stained: 5, muddy: 1 }
  smallmouth: 10
techniques:
  - name: Swimming open water
    structures:
      rock: 9
      flats: 10
      points: 8
      humps: 8
      bluffs: 8
      ledges: 7
      riprap: 6
      bridges: 6
      creek_channels: 6

sizes: { shallow: 3/32 oz, middle: 1/8 oz, deep: 1/4 oz }
signatureColor: Black
colors:
  clear: { bright: Black, low: Olive }
  stained: { bright: Brown, low: White }
  muddy: { bright: Black, low: Black }
gear:
  rod: 7 ft 6 in, medium-light
  reel: Spinning, 2500
  line: 8 lb braid, 6 lb leader

retrieves:
  - id: hair_jig_do_nothing_swim
    name: Do-nothing swim
    description: >-
      Cast far, count it halfway down and wind slowly with the tip still at ten o’clock. Add
      nothing. Best for cruising bass that spook from other baits; just keep reeling when one loads
      up.
    diagram: { motion: steady, waterColumn: middle, cover: rock }
    pace: medium

  - id: hair_jig_reel_and_glide
    name: Reel and glide
    description: >-
      Let it land, point the rod down the line and crank four fast turns, then stop and let it sail
      back to bottom. Offshore schools that are eating shad take it on the glide.
    diagram: { motion: lift_and_fall, waterColumn: bottom, cover: open }
    pace: fast
    structures: [ledges, humps]
    cues: [warm_water]

  - id: hair_jig_float_and_fly
    name: Float and fly
    description: >-
      Hang it under a float, a rod length or more deep. Jiggle the raised tip for two seconds, then
      leave it for twenty. For bass suspended beside steep rock in the coldest water.
    diagram: { motion: dead_stick, waterColumn: middle, cover: rock }
    pace: slow
    structures: [bluffs, points, bridges]
    cues: [cold_water]

  - id: hair_jig_bottom_creep
    name: Bottom creep
    description: >-
      With the rod low, slide it a hand’s length and stop for a count of six while the hair opens.
      Use it when cold bass lie on the bottom and plastic looks too stiff.
    diagram: { motion: drag, waterColumn: bottom, cover: rock }
    pace: slow
    cues: [cold_water]
