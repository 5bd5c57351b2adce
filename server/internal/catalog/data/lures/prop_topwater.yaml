id: prop_topwater
name: Prop topwater
category: topwater
summary: >-
  A floating plug with a churning tail or propellers. It covers water, and it can stop.
appeal: >-
  The churning tail is heard from far off, and it floats if a bass needs a second try.
aliases:
  - whopper plopper
  - plopper
  - whopper
  - choppo
  - prop bait
  - propbait
  - devils horse
  - devil's horse
  - torpedo
  - tiny torpedo
  - jitterbug

waterColumn: surface
pace: fast
depthFt: { min: 0, max: 0 }
waterTempC: { min: 13, idealMin: 18, idealMax: 28, max: 38 }
traits: [exposed_hooks]
ratings:
  seasons: { winter: 0, pre_spawn: 2, spawn: 6, post_spawn: 8.5, summer: 7.5, fall: 9 }
  clarities: { clear: 9, stained: 9, muddy: 5 }
  smallmouth: 7.5
techniques:
  - name: Buzzing the surface
    structures:
      rock: 8.5
      points: 8.5
      riprap: 8.5
      flats: 8.5
      bluffs: 8
      docks: 8
      laydowns: 7.5
      grass: 7.5
      standing_timber: 7
      creek_channels: 7
      humps: 6.5

sizes: { shallow: 3.5 in, middle: 4.5 in, deep: 5 in }
signatureColor: Bluegill
colors:
  clear: { bright: Ghost minnow, low: Bone }
  stained: { bright: Bluegill, low: Black }
  muddy: { bright: White, low: Black }
gear:
  rod: 7 ft 2 in, medium
  reel: Baitcaster, 7.3:1
  line: 40 lb braid, 20 lb mono leader

retrieves:
  - id: prop_topwater_steady_plop
    name: Steady plop
    description: >-
      Cast down the bank, hold the rod at nine o’clock and find the reel speed that gives the
      deepest note. Hold it all the way back. Use it to cover long stretches for scattered bass.
    diagram: { motion: steady, waterColumn: surface, cover: open }
    pace: medium

  - id: prop_topwater_surge_and_sit
    name: Surge and sit
    description: >-
      Wind six turns with the tip low, stop it beside the cover for two seconds, then take off
      again. Trailing bass usually strike on the restart.
    diagram: { motion: stop_and_go, waterColumn: surface, cover: wood }
    pace: medium
    structures: [laydowns, docks, standing_timber]

  - id: prop_topwater_rip_the_props
    name: Rip the props
    description: >-
      With a twin-prop model, jerk down just enough to spin the blades once, then count to eight.
      For still days over beds and fry, when bass hit to drive it off.
    diagram: { motion: twitch_and_pause, waterColumn: surface, cover: grass }
    pace: slow
    seasons: [spawn, post_spawn]
    cues: [calm]

  - id: prop_topwater_throw_a_rooster_tail
    name: Throw a rooster tail
    description: >-
      Keep the tip near the water so the nose stays down, and reel fast along the troughs of the
      waves. In a chop it takes this much spray to get noticed.
    diagram: { motion: burn, waterColumn: surface, cover: rock }
    pace: fast
    cues: [wind]
