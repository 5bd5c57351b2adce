id: umbrella_rig
name: Umbrella rig
category: swimbait
summary: >-
  A wire harness of small swimbaits that looks like a whole school. Hook limits vary by state.
appeal: >-
  A whole school of bait is worth the effort to a big bass in cool water.
aliases:
  - a-rig
  - a rig
  - arig
  - alabama rig
  - bama rig
  - umbrella
  - yumbrella
  - flash mob
  - tennessee rig
  - u-rig

waterColumn: middle
pace: medium
depthFt: { min: 5, max: 25 }
waterTempC: { min: 0, idealMin: 6, idealMax: 13, max: 22 }
traits: [exposed_hooks, draws_fish_up, wind_favored, hook_limited]
ratings:
  seasons: { winter: 9, pre_spawn: 8.5, spawn: 2, post_spawn: 2, summer: 1, fall: 7 }
  clarities: { clear: 10, stained: 8, muddy: 2 }
  smallmouth: 7.5
techniques:
  - name: Swimming open water
    structures:
      points: 9.5
      bluffs: 9.5
      creek_channels: 9
      bridges: 9.5
      humps: 8
      ledges: 8
      riprap: 8
      rock: 7.5
      flats: 6
      docks: 6
      standing_timber: 6
      grass: 5.5

sizes: { shallow: 1/8 oz heads, middle: 1/8 oz heads, deep: 1/4 oz heads }
signatureColor: Sexy shad
colors:
  clear: { bright: Ghost minnow, low: Natural shad }
  stained: { bright: Sexy shad, low: Pearl white }
  muddy: { bright: Chartreuse shad, low: Pearl white }
trailers: { coldWater: 3.3 in paddle tails, warmWater: 3.8 in paddle tails }
gear:
  rod: 7 ft 9 in, heavy
  reel: Baitcaster, 6.2:1
  line: 20 lb fluorocarbon

retrieves:
  - id: umbrella_rig_level_cruise
    name: Level cruise
    description: >-
      Lob it out, count it down and wind smoothly with the rod at nine o’clock so it passes above
      the fish. Lean into a bite instead of jerking. The basic retrieve whenever bass are following
      shad.
    diagram: { motion: steady, waterColumn: middle, cover: open }
    pace: medium

  - id: umbrella_rig_scatter_the_school
    name: Scatter the school
    description: >-
      Every eight turns give the handle one hard crank and stall, tip low, so the arms squeeze and
      spring open. It turns clear-water followers into biters.
    diagram: { motion: stop_and_go, waterColumn: middle, cover: open }
    pace: fast
    cues: [clear]

  - id: umbrella_rig_graze_the_bottom
    name: Graze the bottom
    description: >-
      Let it touch down once, raise the rod to ten o’clock and reel just quickly enough to stay out
      of the rocks. For cold days when the marks sit tight to the bottom.
    diagram: { motion: steady, waterColumn: bottom, cover: rock }
    pace: slow
    structures: [points, humps, ledges, rock]
    cues: [cold_water]

  - id: umbrella_rig_parallel_the_wall
    name: Parallel the wall
    description: >-
      Put the boat against the structure, cast along it and let the rig swing down on a tight line
      for five seconds before winding with the tip toward the wall. Use it when bass pin bait on
      steep faces.
    diagram: { motion: pendulum, waterColumn: middle, cover: rock }
    pace: medium
    structures: [bluffs, bridges, riprap]
