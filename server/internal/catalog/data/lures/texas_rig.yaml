id: texas_rig
name: Texas rig
category: soft_plastic
summary: >-
  A weedless worm, craw or creature behind a bullet weight. It goes anywhere bass live.
appeal: >-
  A Texas rig slips into any cover without snagging and stays there until a bass gives in.
aliases:
  - texas
  - texas rigged
  - texas-rigged worm
  - texas rig worm
  - t-rig
  - t rig
  - tx rig
  - worm
  - plastic worm
  - rubber worm
  - soft plastic
  - creature bait
  - creature
  - brush hog
  - beaver
  - sweet beaver
  - craw
  - rage craw
  - rage bug
  - speed craw
  - speed worm
  - lizard
  - d bomb
  - free rig
  - tokyo rig

waterColumn: bottom
pace: slow
depthFt: { min: 1, max: 20 }
waterTempC: { min: 0, idealMin: 14, idealMax: 33, max: 44 }
ratings:
  seasons: { winter: 5, pre_spawn: 7.5, spawn: 10, post_spawn: 9, summer: 9, fall: 7.5 }
  clarities: { clear: 8, stained: 10, muddy: 9.5 }
  smallmouth: 4
techniques:
  - name: Flipping and pitching
    structures:
      laydowns: 10
      brush_piles: 10
      standing_timber: 9.5
      lily_pads: 9.5
      grass: 9
      docks: 9
      matted_vegetation: 6.5
  - name: Hopping bottom
    structures:
      flats: 7.5
      points: 6.5
      creek_channels: 7
      rock: 6
      riprap: 6
      ledges: 6
      humps: 6
      bluffs: 5.5
      bridges: 5

sizes: { shallow: Creature on 1/4 oz, middle: Creature on 3/8 oz, deep: Worm on 1/2 oz }
signatureColor: Junebug
colors:
  clear: { bright: Watermelon red, low: Green pumpkin }
  stained: { bright: Green pumpkin, low: Junebug }
  muddy: { bright: Black and blue, low: Black and red }
gear:
  rod: 7 ft 3 in, medium-heavy
  reel: Baitcaster, 7.5:1
  line: 17 lb fluorocarbon
  vegetationLine: 20 lb fluorocarbon

retrieves:
  - id: texas_rig_lift_and_drop
    name: Lift and drop
    description: >-
      Raise the rod from nine to eleven o’clock, follow the bait down on a slightly bowed line and
      rest it two seconds. Reel down and set on any tick. The cadence to begin with on any bottom.
    diagram: { motion: hop, waterColumn: bottom, cover: open }
    pace: medium

  - id: texas_rig_pitch_to_the_heart
    name: Pitch to the heart
    description: >-
      Peg the weight, swing it into the thickest part and feed line so it falls straight. Jiggle
      twice with the tip up, then take it out. Use it when bass are tight to visible cover.
    diagram: { motion: pitch, waterColumn: bottom, cover: wood }
    pace: medium
    structures: [laydowns, brush_piles, standing_timber, docks]

  - id: texas_rig_shake_on_the_bed
    name: Shake on the bed
    description: >-
      Cast past a light patch, slide the bait into it and tremble the raised tip for ten seconds
      without moving the weight. Repeat the same cast. A nesting bass picks it up to remove it.
    diagram: { motion: shake, waterColumn: bottom, cover: open }
    pace: slow
    seasons: [spawn]
    cues: [shallow]

  - id: texas_rig_thread_the_stems
    name: Thread the stems
    description: >-
      With the rod high, draw it gently until it meets a stalk, shake it through and let it settle
      for a count of four. For bass sitting at the roots on slow days.
    diagram: { motion: drag, waterColumn: bottom, cover: grass }
    pace: slow
    structures: [grass, lily_pads, matted_vegetation]

  - id: texas_rig_swim_the_worm
    name: Swim the worm
    description: >-
      Use a light weight and a cut-tail worm, hold the rod at ten o’clock and reel so it thrums
      through the tops. It searches big, warm grass flats more quietly than a blade.
    diagram: { motion: steady, waterColumn: shallow, cover: grass }
    pace: fast
    structures: [grass, lily_pads, flats]
    cues: [warm_water]

  - id: texas_rig_leave_it_lying
    name: Leave it lying
    description: >-
      Drop it against the cover, lower the rod and count to fifteen before one small twitch. After a
      front, a bass may stare that long before it eats.
    diagram: { motion: dead_stick, waterColumn: bottom, cover: wood }
    pace: slow
    cues: [post_front]
