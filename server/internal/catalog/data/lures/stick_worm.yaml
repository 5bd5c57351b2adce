id: stick_worm
name: Stick worm
category: soft_plastic
summary: >-
  A plain, heavy worm that shimmies as it sinks. Hard to beat for shallow, wary bass.
appeal: >-
  A stick worm’s slow, shimmying fall gets bites from shallow bass that refuse everything else.
aliases:
  - senko
  - wacky
  - wacky rig
  - wacky worm
  - wacky senko
  - weightless senko
  - yamamoto senko
  - stick bait
  - stickbait
  - stickworm
  - soft stickbait
  - yum dinger
  - dinger
  - ocho
  - the general

waterColumn: shallow
pace: slow
depthFt: { min: 1, max: 10 }
waterTempC: { min: 9, idealMin: 15, idealMax: 30, max: 42 }
traits: [wind_sensitive]
ratings:
  seasons: { winter: 2, pre_spawn: 6.5, spawn: 10, post_spawn: 9.5, summer: 7.5, fall: 6 }
  clarities: { clear: 10, stained: 9, muddy: 4 }
  smallmouth: 7.5
techniques:
  - name: Weightless falling
    structures:
      grass: 9.5
      lily_pads: 9
      flats: 9.5
      laydowns: 8.5
      brush_piles: 8
      rock: 7.5
      standing_timber: 8
      points: 6.5
      riprap: 6.5
      creek_channels: 6
      bluffs: 5.5
      matted_vegetation: 5
  - name: Skipping docks
    structures: { docks: 10 }

sizes: { shallow: 5 in, middle: 5 in, deep: 6 in }
signatureColor: Watermelon red
colors:
  clear: { bright: Watermelon red, low: Green pumpkin }
  stained: { bright: Green pumpkin, low: Junebug }
  muddy: { bright: Black and blue, low: Black and blue }
gear:
  rod: 7 ft, medium
  reel: Spinning, 3000
  line: 15 lb braid, 10 lb leader
  vegetationLine: 20 lb braid, 12 lb leader

retrieves:
  - id: stick_worm_slack_line_fall
    name: Slack-line fall
    description: >-
      Cast to the target and let it sink with no tension, rod at ten o’clock, watching the line for
      a jump. Lift once, let it fall again and reel in. The fall is the whole trick for shallow,
      cautious bass.
    diagram: { motion: dead_stick, waterColumn: shallow, cover: open }
    pace: slow

  - id: stick_worm_wacky_pulse
    name: Wacky pulse
    description: >-
      Hook it through the middle, let it sink halfway, then give three tiny upward twitches so both
      ends flap. Let it drop between sets. For cruising fish that you can lead in clear water.
    diagram: { motion: shake, waterColumn: shallow, cover: open }
    pace: medium
    cues: [clear]

  - id: stick_worm_skip_to_the_back
    name: Skip to the back
    description: >-
      Skim it under the walkway with a flat sidearm cast, leave the bail open and count to six with
      the tip low. Use it on bright days and on docks that get a lot of pressure.
    diagram: { motion: skip, waterColumn: shallow, cover: dock }
    pace: medium
    structures: [docks]

  - id: stick_worm_slither_and_drop
    name: Slither and drop
    description: >-
      Rig it weedless, draw it over the stems with a high rod, and bow to it at every hole for five
      seconds. The quiet way to fish spawning pockets in vegetation.
    diagram: { motion: lift_and_fall, waterColumn: shallow, cover: grass }
    pace: medium
    structures: [grass, lily_pads, matted_vegetation]

  - id: stick_worm_stitch_the_bottom
    name: Stitch the bottom
    description: >-
      Let it lie for ten seconds, then move it a hand’s length with the rod low and let it lie
      again. For the bright, still day after a front.
    diagram: { motion: drag, waterColumn: bottom, cover: open }
    pace: slow
    cues: [post_front]
