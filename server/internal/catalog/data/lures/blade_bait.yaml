id: blade_bait
name: Blade bait
category: metal
summary: >-
  A thin metal plate that sinks fast and buzzes on the lift. Made for the coldest water.
appeal: >-
  A short buzz and a quick fall copy a dying baitfish, right where cold bass lie.
aliases:
  - blade
  - bladebait
  - silver buddy
  - steelshad
  - steel shad
  - sonar
  - heddon sonar
  - damiki vault
  - binsky
  - metal vib
  - tail spinner
  - tailspinner
  - little george

waterColumn: bottom
pace: slow
depthFt: { min: 10, max: 45 }
waterTempC: { min: -8, idealMin: 0, idealMax: 7.5, max: 16 }
traits: [exposed_hooks]
ratings:
  seasons: { winter: 9.5, pre_spawn: 6.5, spawn: 1, post_spawn: 1, summer: 1.5, fall: 8 }
  clarities: { clear: 10, stained: 7.5, muddy: 2.5 }
  smallmouth: 10
techniques:
  - name: Hopping bottom
    structures:
      points: 9.5
      humps: 10
      rock: 9
      creek_channels: 9
      ledges: 8.5
      flats: 8
      bluffs: 8
      bridges: 8
      riprap: 7

sizes: { shallow: 3/8 oz, middle: 1/2 oz, deep: 1/2 oz }
signatureColor: Gold
colors:
  clear: { bright: Chrome, low: Gold }
  stained: { bright: Gold, low: Perch }
  muddy: { bright: Chartreuse and white, low: Gold }
gear:
  rod: 7 ft, medium
  reel: Baitcaster, 7.1:1
  line: 12 lb fluorocarbon

retrieves:
  - id: blade_bait_short_burp
    name: Short burp
    description: >-
      Lift the tip only until you feel three or four beats, then lower it on a tight line and let it
      lie two seconds. In very cold water, smaller lifts catch more.
    diagram: { motion: hop, waterColumn: bottom, cover: rock }
    pace: slow
    cues: [cold_water]

  - id: blade_bait_lift_and_follow
    name: Lift and follow
    description: >-
      Cast out, sweep from nine to eleven o’clock and track the blade down with the rod so the hooks
      do not foul. Use it to search a deep flat or point for a group of fish.
    diagram: { motion: lift_and_fall, waterColumn: bottom, cover: open }
    pace: medium

  - id: blade_bait_buzz_under_the_boat
    name: Buzz under the boat
    description: >-
      Drop it to the bottom, reel up one turn and pump the level rod with your wrist, holding still
      for three seconds between pumps. For tight schools that you can sit over.
    diagram: { motion: vertical, waterColumn: bottom, cover: open }
    pace: medium
    structures: [creek_channels, bridges, bluffs]
    cues: [deep]

  - id: blade_bait_low_hum
    name: Low hum
    description: >-
      Let it land, point the rod at it and reel just fast enough to start the vibration, touching
      down every ten turns. For cool-water bass that are still chasing bait.
    diagram: { motion: steady, waterColumn: bottom, cover: open }
    pace: fast
    seasons: [fall, pre_spawn]
