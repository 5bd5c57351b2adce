id: tube
name: Tube
category: finesse
summary: >-
  A hollow body that spirals as it falls and passes for a goby or a crawfish.
appeal: >-
  A tube spirals down and scoots over the bottom like a crawfish or a goby.
aliases:
  - tube jig
  - tube bait
  - gitzit
  - fat gitzit
  - stupid tube
  - coffee tube
  - goby tube
  - flipping tube

waterColumn: bottom
pace: slow
depthFt: { min: 2, max: 30 }
waterTempC: { min: -2, idealMin: 6, idealMax: 25, max: 36 }
traits: [exposed_hooks]
ratings:
  seasons: { winter: 6.5, pre_spawn: 8, spawn: 9, post_spawn: 7.5, summer: 7.5, fall: 8 }
  clarities: { clear: 9.5, stained: 7.5, muddy: 3.5 }
  smallmouth: 10
techniques:
  - name: Dragging bottom
    structures: { rock: 10, flats: 8.5, humps: 8.5, points: 8, riprap: 7, ledges: 6 }
  - name: Hopping bottom
    structures: { bluffs: 6.5, docks: 6.5, grass: 6, bridges: 6 }

sizes: { shallow: 3/16 oz, middle: 1/4 oz, deep: 1/2 oz }
signatureColor: Green pumpkin
colors:
  clear: { bright: Smoke, low: Green pumpkin }
  stained: { bright: Green pumpkin, low: Brown and orange }
  muddy: { bright: Black and red, low: Black and blue }
gear:
  rod: 7 ft 2 in, medium
  reel: Spinning, 2500
  line: 10 lb braid, 8 lb leader

retrieves:
  - id: tube_goby_scoot
    name: Goby scoot
    description: >-
      Keep the tip low and move it in short, quick slides with two-second stops, never leaving the
      bottom. The first choice wherever bass are rooting among stones.
    diagram: { motion: drag, waterColumn: bottom, cover: rock }
    pace: medium

  - id: tube_crack_it
    name: Crack it
    description: >-
      Snap slack line twice, hard, up to twelve o’clock, then let the tube corkscrew down freely.
      The fish is often there on the next snap. For warm-water bass that only follow a dragged bait.
    diagram: { motion: rip_and_fall, waterColumn: bottom, cover: rock }
    pace: fast
    cues: [warm_water]

  - id: tube_spiral_drop
    name: Spiral drop
    description: >-
      Seat the head a little back from the nose, pitch to the upright and give it total slack with
      the rod lowered. The wide spiral catches bass suspended beside it.
    diagram: { motion: pitch, waterColumn: bottom, cover: dock }
    pace: medium
    structures: [docks, bluffs, bridges]

  - id: tube_nudge_and_wait
    name: Nudge and wait
    description: >-
      Move it one slow turn of the handle, then hold the rod still at nine o’clock for ten seconds
      as the tentacles wave. Use it on wintering holes, where a bite feels like a wet leaf.
    diagram: { motion: dead_stick, waterColumn: bottom, cover: rock }
    pace: slow
    cues: [cold_water]
