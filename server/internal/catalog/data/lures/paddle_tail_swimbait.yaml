id: paddle_tail_swimbait
name: Paddle-tail swimbait
category: swimbait
summary: >-
  A soft baitfish with a kicking tail that can be counted down to any depth.
appeal: >-
  A paddle-tail swimbait looks and swims like the real forage, at whatever depth you count it down to.
aliases:
  - swimbait
  - swim bait
  - paddle tail
  - paddletail
  - keitech
  - swing impact
  - easy shiner
  - rage swimmer
  - skinny dipper
  - big ez
  - hollow belly
  - magdraft
  - boot tail
  - soft swimbait
  - grub
  - curly tail grub

waterColumn: middle
pace: medium
depthFt: { min: 2, max: 25 }
waterTempC: { min: 2, idealMin: 9, idealMax: 26, max: 36 }
ratings:
  seasons: { winter: 7, pre_spawn: 8, spawn: 6, post_spawn: 8, summer: 7, fall: 8 }
  clarities: { clear: 10, stained: 7.5, muddy: 3 }
  smallmouth: 8.5
techniques:
  - name: Swimming open water
    structures:
      points: 9
      humps: 8.5
      flats: 8
      ledges: 8
      rock: 8
      bluffs: 7.5
      creek_channels: 8
      bridges: 8
      riprap: 7
      standing_timber: 7
  - name: Swimming through cover
    structures: { grass: 8, lily_pads: 6, docks: 6.5 }

sizes: { shallow: 3.8 in on 1/8 oz, middle: 3.8 in on 1/4 oz, deep: 4.3 in on 1/2 oz }
signatureColor: Sexy shad
colors:
  clear: { bright: Ghost minnow, low: Ayu }
  stained: { bright: Sexy shad, low: Pearl white }
  muddy: { bright: Chartreuse and white, low: Black and blue }
gear:
  rod: 7 ft 3 in, medium-heavy
  reel: Baitcaster, 6.4:1
  line: 12 lb fluorocarbon
  vegetationLine: 15 lb fluorocarbon

retrieves:
  - id: paddle_tail_swimbait_straight_swim
    name: Straight swim
    description: >-
      Count it down, hold the rod at ten o’clock and reel just fast enough to keep the tail kicking.
      Ignore taps and wait for weight. It works best when bass can see well and want something
      plain.
    diagram: { motion: steady, waterColumn: middle, cover: open }
    pace: medium

  - id: paddle_tail_swimbait_scrub_the_bottom
    name: Scrub the bottom
    description: >-
      Let it land and wind slowly with the tip low, pausing every six turns to check that bottom is
      still close. For bass feeding down on hard structure.
    diagram: { motion: steady, waterColumn: bottom, cover: rock }
    pace: slow
    structures: [points, humps, ledges, rock, creek_channels]

  - id: paddle_tail_swimbait_wake_the_grass
    name: Wake the grass
    description: >-
      Rig it weedless, keep the rod high and reel so the tail bulges the surface between the stems.
      Drop the tip before you set. For warm flats where bass are roaming.
    diagram: { motion: burn, waterColumn: shallow, cover: grass }
    pace: fast
    structures: [grass, lily_pads]
    cues: [warm_water]

  - id: paddle_tail_swimbait_lift_and_sail
    name: Lift and sail
    description: >-
      Raise the rod slowly to eleven o’clock and hold it there while the bait swims itself back
      down. Gather line and repeat. It imitates shad that are fading in the cold.
    diagram: { motion: pendulum, waterColumn: middle, cover: open }
    pace: slow
    cues: [cold_water]
