id: flipping_jig
name: Flipping jig
category: jig
summary: >-
  A stout hook and a heavy weed guard for putting a big meal inside wood, docks and grass.
appeal: >-
  A jig drops a big, easy meal right in front of a bass that is holding tight to cover.
aliases:
  - jig
  - skirted jig
  - bass jig
  - pitching jig
  - flippin jig
  - flip jig
  - casting jig
  - arkie jig
  - jig and pig
  - jig n pig
  - jig and craw
  - structure jig
  - grass jig
  - skipping jig
  - brush jig
  - hack attack jig
  - rubber jig

waterColumn: bottom
pace: slow
depthFt: { min: 1, max: 15 }
waterTempC: { min: -6, idealMin: 6, idealMax: 28, max: 42 }
ratings:
  seasons: { winter: 8.5, pre_spawn: 9, spawn: 8, post_spawn: 7.5, summer: 8, fall: 8.5 }
  clarities: { clear: 7.5, stained: 9.5, muddy: 10 }
  smallmouth: 4
techniques:
  - name: Flipping and pitching
    structures:
      laydowns: 10
      standing_timber: 9.5
      brush_piles: 9.5
      grass: 7.5
      lily_pads: 7
      matted_vegetation: 5
      riprap: 6
      bluffs: 6
      bridges: 5
  - name: Skipping docks
    structures: { docks: 10 }
  - name: Hopping bottom
    structures: { rock: 6.5, creek_channels: 7, points: 5 }

sizes: { shallow: 3/8 oz, middle: 1/2 oz, deep: 3/4 oz }
signatureColor: Black and blue
colors:
  clear: { bright: Green pumpkin, low: Brown }
  stained: { bright: Green pumpkin, low: Black and blue }
  muddy: { bright: Black and blue, low: Black and chartreuse }
trailers: { coldWater: 3 in chunk, warmWater: 4 in flapping craw }
gear:
  rod: 7 ft 6 in, heavy
  reel: Baitcaster, 8.1:1
  line: 20 lb fluorocarbon
  vegetationLine: 50 lb braid

retrieves:
  - id: flipping_jig_pitch_and_hop
    name: Pitch and hop
    description: >-
      Land it quietly and let it fall on slack line with the rod at ten o’clock. Hop it twice, then
      pitch to the next piece. Best when there is a lot of cover to get through, since most bites
      come on the first drop.
    diagram: { motion: pitch, waterColumn: bottom, cover: wood }
    pace: medium

  - id: flipping_jig_climb_the_limbs
    name: Climb the limbs
    description: >-
      With the rod high, pull until the jig hangs under a limb, knock it there three times, then
      ease it over and let it drop. For bass buried in the middle of a tree that ignored the first
      fall.
    diagram: { motion: lift_and_fall, waterColumn: bottom, cover: wood }
    pace: slow
    structures: [laydowns, standing_timber, brush_piles]

  - id: flipping_jig_skip_and_sink
    name: Skip and sink
    description: >-
      Roll a low sidearm cast so the jig skitters to the darkest corner, lifting the tip as it goes.
      Let it settle, count three and scoot it once. Use it whenever bass sit farther under a dock
      than others can reach.
    diagram: { motion: skip, waterColumn: bottom, cover: dock }
    pace: medium
    structures: [docks]

  - id: flipping_jig_cold_water_soak
    name: Cold-water soak
    description: >-
      Put it against the thickest part of the cover and hold the rod still at nine o’clock for a
      count of ten while the skirt opens. Move it a hand’s width and wait again. A cold bass only
      makes the line feel heavy.
    diagram: { motion: dead_stick, waterColumn: bottom, cover: wood }
    pace: slow
    cues: [cold_water]

  - id: flipping_jig_pop_the_weed_holes
    name: Pop the weed holes
    description: >-
      Drop it into a gap, let it hit bottom and crack the tip from nine to eleven o’clock. Follow it
      down on slack line, then move on. In warm water the sudden jump looks like a bluegill bolting.
    diagram: { motion: rip_and_fall, waterColumn: bottom, cover: grass }
    pace: fast
    structures: [grass, lily_pads, matted_vegetation]
    cues: [warm_water]

  - id: flipping_jig_rattle_in_place
    name: Rattle in place
    description: >-
      Pitch so close that the jig touches the cover, then shake slack with the tip up for five
      seconds without moving it. Repeat from a second angle. In mud, bass need the noise and the
      time to find it.
    diagram: { motion: shake, waterColumn: bottom, cover: wood }
    pace: slow
    cues: [muddy]
