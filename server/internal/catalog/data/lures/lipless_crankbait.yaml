id: lipless_crankbait
name: Lipless crankbait
category: crankbait
summary: >-
  A sinking, rattling shad shape that casts a long way and tears free of grass.
appeal: >-
  A lipless crankbait covers a flat quickly, and its sudden rattle makes even cool-water bass react.
aliases:
  - lipless
  - lipless crank
  - rat-l-trap
  - rattle trap
  - rattletrap
  - ratl trap
  - rat l trap
  - trap
  - red eye shad
  - redeye shad
  - lv500
  - lv-500
  - rattle bait
  - one knocker
  - aruku shad
  - warpig

waterColumn: middle
pace: fast
depthFt: { min: 2, max: 12 }
waterTempC: { min: 2, idealMin: 7, idealMax: 16, max: 34 }
traits: [exposed_hooks, wind_favored]
ratings:
  seasons: { winter: 8, pre_spawn: 10, spawn: 5, post_spawn: 5.5, summer: 4.5, fall: 8.5 }
  clarities: { clear: 7, stained: 10, muddy: 8 }
  smallmouth: 6
techniques:
  - name: Ripping grass
    structures: { grass: 10 }
  - name: Covering water
    structures:
      flats: 9
      points: 7
      creek_channels: 7
      riprap: 6.5
      humps: 6
      bridges: 6
      rock: 5.5

sizes: { shallow: 1/2 oz, middle: 1/2 oz, deep: 3/4 oz }
signatureColor: Red craw
colors:
  clear: { bright: Chrome and blue, low: Natural shad, preSpawn: Brown craw }
  stained: { bright: Chrome and blue, low: Gold and black, preSpawn: Red craw }
  muddy: { bright: Chartreuse and black, low: Firetiger, preSpawn: Red craw }
gear:
  rod: 7 ft 2 in, medium-heavy moderate
  reel: Baitcaster, 7.1:1
  line: 15 lb fluorocarbon
  vegetationLine: 17 lb fluorocarbon

retrieves:
  - id: lipless_crankbait_tick_and_rip
    name: Tick and rip
    description: >-
      Hold the rod at ten o’clock and reel so the bait catches the grass tops every few turns. Jerk
      it clean and let it drop for a beat. The best way to find bass in early or thinning grass.
    diagram: { motion: rip_and_fall, waterColumn: middle, cover: grass }
    pace: medium
    structures: [grass]

  - id: lipless_crankbait_yo_yo
    name: Yo-yo
    description: >-
      Let it land, lift from nine to eleven o’clock until it buzzes, and follow it down on a nearly
      tight line. Cold bass pin it on the fall, so expect weight on the next lift.
    diagram: { motion: lift_and_fall, waterColumn: bottom, cover: open }
    pace: slow
    cues: [cold_water]

  - id: lipless_crankbait_fan_and_wind
    name: Fan and wind
    description: >-
      Make long casts in an arc, count the bait halfway down and reel at an even pace with the tip
      at nine o’clock. Use it to learn which part of a big flat holds fish.
    diagram: { motion: steady, waterColumn: middle, cover: open }
    pace: medium

  - id: lipless_crankbait_burn_and_kill
    name: Burn and kill
    description: >-
      Keep the rod high and reel flat out for ten turns, then stop dead for one second. For bass
      that are herding shad in warm, shallow water.
    diagram: { motion: burn, waterColumn: shallow, cover: open }
    pace: fast
    cues: [warm_water]

  - id: lipless_crankbait_scrape_the_gravel
    name: Scrape the gravel
    description: >-
      Point the tip at the water and wind just enough to make it shiver with its nose on the bottom.
      For staging bass on clean, hard banks with no grass.
    diagram: { motion: drag, waterColumn: bottom, cover: rock }
    pace: slow
    structures: [points, rock, flats]
    seasons: [pre_spawn]
