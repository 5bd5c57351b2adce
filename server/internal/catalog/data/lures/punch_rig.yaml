id: punch_rig
name: Punch rig
category: soft_plastic
summary: >-
  A heavy pegged weight and a compact plastic that break through matted vegetation.
appeal: >-
  The heavy weight breaks through the canopy to bass that no other bait can reach.
aliases:
  - punch
  - punching
  - punchin
  - punch bait
  - punching rig
  - punch skirt
  - mat punching
  - heavy flipping
  - bb cricket

waterColumn: bottom
pace: slow
depthFt: { min: 2, max: 10 }
waterTempC: { min: 6, idealMin: 13, idealMax: 34, max: 44 }
ratings:
  seasons: { winter: 8, pre_spawn: 8, spawn: 8.5, post_spawn: 8.5, summer: 10, fall: 8.5 }
  clarities: { clear: 8, stained: 10, muddy: 8 }
  smallmouth: 1
techniques:
  - name: Punching mats
    structures: { matted_vegetation: 10, lily_pads: 7, grass: 6 }

sizes: { shallow: Craw on 1 oz, middle: Craw on 1 1/2 oz, deep: Craw on 1 1/2 oz }
signatureColor: Junebug
colors:
  clear: { bright: Green pumpkin, low: Watermelon red }
  stained: { bright: Junebug, low: Black and blue }
  muddy: { bright: Black and blue, low: Black and red }
gear:
  rod: 7 ft 11 in, extra-heavy
  reel: Baitcaster, 8.1:1
  line: 65 lb braid

retrieves:
  - id: punch_rig_punch_and_go
    name: Punch and go
    description: >-
      Pitch it high enough to break through, follow it down with the rod, hop it once and pull out.
      Move a rod length and repeat. Most bites come on the fall, so use it to find the right
      stretch.
    diagram: { motion: pitch, waterColumn: bottom, cover: mat }
    pace: fast

  - id: punch_rig_knock_the_ceiling
    name: Knock the ceiling
    description: >-
      After it lands, lift until the weight bumps the underside of the mat and shake it there for
      three seconds. Bass often lie right under the canopy, most of all when the sun warms it.
    diagram: { motion: vertical, waterColumn: shallow, cover: mat }
    pace: medium
    structures: [matted_vegetation]

  - id: punch_rig_pump_the_hole
    name: Pump the hole
    description: >-
      Stay in one opening and raise and drop the bait six to eight times from ten o’clock. Use it
      once you have had a bite nearby, since summer bass bunch up under the same roof.
    diagram: { motion: lift_and_fall, waterColumn: bottom, cover: mat }
    pace: medium
    cues: [warm_water]

  - id: punch_rig_soak_under_the_roof
    name: Soak under the roof
    description: >-
      Ease it through with little splash and hold light tension for a count of ten, rod level. Weigh
      the line before you lift. For bass that bury themselves after a cold front.
    diagram: { motion: dead_stick, waterColumn: bottom, cover: mat }
    pace: slow
    cues: [post_front]
