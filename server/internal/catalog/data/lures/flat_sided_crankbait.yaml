id: flat_sided_crankbait
name: Flat-sided crankbait
category: crankbait
summary: >-
  A thin, quiet crankbait with the tight wiggle that cold bass prefer.
appeal: >-
  A flat-sided crankbait’s tight, quiet wiggle matches how baitfish swim in cold water.
aliases:
  - flat side
  - flatside
  - flat sided
  - flat-side
  - flat crank
  - shad rap
  - frittside
  - little john
  - og slim
  - og tiny
  - flat a

waterColumn: shallow
pace: medium
depthFt: { min: 3, max: 8 }
waterTempC: { min: 1, idealMin: 6, idealMax: 13, max: 24 }
traits: [exposed_hooks]
ratings:
  seasons: { winter: 8, pre_spawn: 8.5, spawn: 3.5, post_spawn: 3.5, summer: 2, fall: 6.5 }
  clarities: { clear: 7, stained: 10, muddy: 6.5 }
  smallmouth: 6
techniques:
  - name: Cranking rock
    structures: { riprap: 10, rock: 9.5, points: 8, bluffs: 6.5, bridges: 8 }
  - name: Deflecting off cover
    structures: { laydowns: 7, docks: 6.5, standing_timber: 6 }
  - name: Covering water
    structures: { creek_channels: 8.5, flats: 7, grass: 5.5 }

sizes: { shallow: 1/4 oz, middle: 3/8 oz, deep: 3/8 oz }
signatureColor: Firetiger
colors:
  clear: { bright: Natural shad, low: Gizzard shad, preSpawn: Brown craw }
  stained: { bright: Sexy shad, low: Brown craw, preSpawn: Red craw }
  muddy: { bright: Chartreuse and black, low: Firetiger, preSpawn: Red craw }
gear:
  rod: 7 ft, medium moderate
  reel: Baitcaster, 6.4:1
  line: 10 lb fluorocarbon

retrieves:
  - id: flat_sided_crankbait_easy_wind
    name: Easy wind
    description: >-
      Crank it to depth, then back off until you can just feel the wiggle with the tip low. Sweep
      into any added weight. The cadence to start with in cool water.
    diagram: { motion: steady, waterColumn: shallow, cover: open }
    pace: medium

  - id: flat_sided_crankbait_tick_the_stones
    name: Tick the stones
    description: >-
      Quarter the bank and adjust rod height so the lip touches a rock every few turns without
      digging. Pause half a beat at each touch. Best once the sun has warmed the rock.
    diagram: { motion: deflect, waterColumn: bottom, cover: rock }
    pace: medium
    structures: [rock, riprap, points, bridges]

  - id: flat_sided_crankbait_pull_and_wait
    name: Pull and wait
    description: >-
      Draw the rod sideways an arm’s length, then take three seconds to recover the slack while the
      bait hovers. Use it when the water is so cold that bass only nip a moving plug.
    diagram: { motion: stop_and_go, waterColumn: shallow, cover: rock }
    pace: slow
    cues: [cold_water]

  - id: flat_sided_crankbait_feather_the_grass
    name: Feather the grass
    description: >-
      Wind slowly with the rod at ten o’clock and, at the first soft drag of a stalk, flick your
      wrist and stop. For short early grass on days too still for a rattling bait.
    diagram: { motion: rip_and_fall, waterColumn: shallow, cover: grass }
    pace: medium
    structures: [grass]
