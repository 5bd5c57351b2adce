id: soft_jerkbait
name: Soft jerkbait
category: jerkbait
summary: >-
  A weightless, weedless minnow that darts and dies just under the surface.
appeal: >-
  A soft jerkbait darts and sinks like a stunned baitfish, with no noise to put off a wary bass.
aliases:
  - fluke
  - super fluke
  - zoom fluke
  - soft jerk bait
  - jerk shad
  - caffeine shad
  - slug-go
  - sluggo
  - d-shad
  - donkey rig
  - double fluke
  - floating worm

waterColumn: shallow
pace: medium
depthFt: { min: 1, max: 5 }
waterTempC: { min: 10, idealMin: 16, idealMax: 27, max: 36 }
traits: [draws_fish_up, wind_sensitive]
ratings:
  seasons: { winter: 1.5, pre_spawn: 5.5, spawn: 8, post_spawn: 9.5, summer: 6.5, fall: 8.5 }
  clarities: { clear: 10, stained: 7.5, muddy: 2 }
  smallmouth: 7.5
techniques:
  - name: Twitching and pausing
    structures:
      points: 9
      flats: 9
      grass: 8.5
      docks: 8
      humps: 8
      lily_pads: 7
      brush_piles: 7
      laydowns: 6
      riprap: 6
      rock: 6.5
      bridges: 6
      standing_timber: 6
      creek_channels: 6

sizes: { shallow: 5 in, middle: 5 in, deep: 6 in }
signatureColor: Pearl white
colors:
  clear: { bright: Ghost minnow, low: Pearl white }
  stained: { bright: Watermelon red, low: Pearl white }
  muddy: { bright: Chartreuse and white, low: Pearl white }
gear:
  rod: 7 ft, medium
  reel: Spinning, 3000
  line: 15 lb braid, 12 lb leader

retrieves:
  - id: soft_jerkbait_dart_and_die
    name: Dart and die
    description: >-
      Flick slack line twice with the tip low, then let the bait glide and sink for three seconds.
      Keep it where you can see it and set when it vanishes. The cadence for cruising, shallow bass.
    diagram: { motion: twitch_and_pause, waterColumn: shallow, cover: open }
    pace: medium

  - id: soft_jerkbait_skitter
    name: Skitter
    description: >-
      Cast long, hold the rod up and twitch as fast as you can reel so it flips in and out of the
      water. Kill it only after a miss. For bass chasing herring or shad over open water.
    diagram: { motion: burn, waterColumn: surface, cover: open }
    pace: fast
    structures: [points, humps]
    cues: [warm_water]

  - id: soft_jerkbait_slide_under_cover
    name: Slide under cover
    description: >-
      Skip it into the shade, wait two seconds, then walk it out with small downward taps. It picks
      off bass that guard fry or watch for shad beside overhead cover.
    diagram: { motion: skip, waterColumn: shallow, cover: dock }
    pace: medium
    structures: [docks, laydowns]

  - id: soft_jerkbait_sink_in_the_holes
    name: Sink in the holes
    description: >-
      Slide it across the vegetation with a raised tip and, at each opening, drop the rod and let it
      shimmy all the way down. Use it for bass that boil on a topwater without eating.
    diagram: { motion: dead_stick, waterColumn: shallow, cover: grass }
    pace: slow
    structures: [grass, lily_pads]
