id: underspin
name: Underspin
category: bladed
summary: >-
  A small swimbait with a blade under its chin, for bass that follow bait in cool, clear water.
appeal: >-
  One small flash makes an underspin the baitfish that stands out from the school.
aliases:
  - under spin
  - fish head spin
  - fishhead
  - fish head
  - road runner
  - roadrunner
  - flashy swimmer
  - horsehead jig
  - belly spinner

waterColumn: middle
pace: medium
depthFt: { min: 5, max: 35 }
waterTempC: { min: -2, idealMin: 6, idealMax: 17, max: 32 }
traits: [exposed_hooks]
ratings:
  seasons: { winter: 8.5, pre_spawn: 7.5, spawn: 3.5, post_spawn: 5.5, summer: 4.5, fall: 7 }
  clarities: { clear: 10, stained: 6.5, muddy: 1.5 }
  smallmouth: 7.5
techniques:
  - name: Swimming open water
    structures:
      creek_channels: 10
      points: 8.5
      standing_timber: 8
      humps: 8
      bluffs: 7
      bridges: 8
      flats: 6.5
      ledges: 6.5
      rock: 6.5
      brush_piles: 6
      docks: 5.5

sizes: { shallow: 1/4 oz, middle: 3/8 oz, deep: 1/2 oz }
signatureColor: Natural shad
colors:
  clear: { bright: Ghost minnow, low: Pearl white }
  stained: { bright: Natural shad, low: Chartreuse shad }
  muddy: { bright: Chartreuse and white, low: Chartreuse and white }
trailers: { coldWater: 4 in straight-tail minnow, warmWater: 3.3 in paddle tail }
gear:
  rod: 7 ft, medium
  reel: Baitcaster, 6.4:1
  line: 10 lb fluorocarbon

retrieves:
  - id: underspin_count_down_and_wind
    name: Count down and wind
    description: >-
      Count it down to just above the bait, hold the rod at nine o’clock and reel evenly. Keep
      winding through the taps until the rod bends. Use it any time bass show off the bottom.
    diagram: { motion: steady, waterColumn: middle, cover: open }
    pace: medium

  - id: underspin_ditch_crawl
    name: Ditch crawl
    description: >-
      Cast up the middle of the drain, let it land and creep the handle with the tip down, stopping
      every ten turns to find bottom again. Best at first light in the cold months.
    diagram: { motion: steady, waterColumn: bottom, cover: open }
    pace: slow
    structures: [creek_channels, points, flats]
    cues: [cold_water]

  - id: underspin_treetop_swing
    name: Treetop swing
    description: >-
      Cast beyond the cover, close the reel and hold the rod high so it arcs down over the top with
      the blade turning. For suspended bass that you cannot reach without snagging.
    diagram: { motion: pendulum, waterColumn: middle, cover: wood }
    pace: slow
    structures: [standing_timber, brush_piles, bridges]

  - id: underspin_under_the_school
    name: Under the school
    description: >-
      Throw past surface activity, let it sink for three seconds, then alternate five quick turns
      with a short stall, tip low. Larger bass often wait below the ones that are breaking.
    diagram: { motion: stop_and_go, waterColumn: middle, cover: open }
    pace: fast
    seasons: [post_spawn, summer, fall]
