id: popper
name: Popper
category: topwater
summary: >-
  A cupped face that spits and chugs while staying beside one small target.
appeal: >-
  A popper makes a fuss without leaving the spot, which provokes bass that will not chase.
aliases:
  - pop-r
  - pop r
  - popr
  - chugger
  - chug bug
  - rico
  - pop max
  - popmax
  - hula popper
  - yellow magic
  - splash-it

waterColumn: surface
pace: slow
depthFt: { min: 0, max: 0 }
waterTempC: { min: 14, idealMin: 18, idealMax: 28, max: 38 }
traits: [exposed_hooks, wind_sensitive]
ratings:
  seasons: { winter: 0, pre_spawn: 1.5, spawn: 6.5, post_spawn: 9.5, summer: 7.5, fall: 7 }
  clarities: { clear: 10, stained: 8.5, muddy: 3 }
  smallmouth: 8
techniques:
  - name: Popping the surface
    structures:
      docks: 9
      laydowns: 8.5
      grass: 8
      rock: 9
      riprap: 8
      flats: 9
      brush_piles: 8
      points: 7
      bluffs: 7
      standing_timber: 7
      humps: 6

sizes: { shallow: 2.5 in, middle: 3 in, deep: 3 in }
signatureColor: Bluegill
colors:
  clear: { bright: Ghost minnow, low: Bone }
  stained: { bright: Bluegill, low: Bone }
  muddy: { bright: White, low: Black }
gear:
  rod: 6 ft 9 in, medium
  reel: Baitcaster, 7.3:1
  line: 14 lb monofilament

retrieves:
  - id: popper_pop_pop_rest
    name: Pop, pop, rest
    description: >-
      Give two crisp downward flicks, then wait three seconds. Work only the first few lengths past
      the target before casting again. A good opening cadence in low light.
    diagram: { motion: twitch_and_pause, waterColumn: surface, cover: open }
    pace: medium

  - id: popper_let_the_rings_die
    name: Let the rings die
    description: >-
      Land it close and do nothing until the ripples are gone. Then make one small bloop with the
      tip low and wait again. On still water it wears down a bass that is guarding its patch.
    diagram: { motion: dead_stick, waterColumn: surface, cover: wood }
    pace: slow
    cues: [calm]

  - id: popper_spit_and_skip
    name: Spit and skip
    description: >-
      Hold the tip at ten o’clock and shake it quickly while reeling so the mouth flicks water
      ahead. It copies small shad dimpling when bass refuse a bigger plug.
    diagram: { motion: walk, waterColumn: surface, cover: open }
    pace: fast
    cues: [warm_water]

  - id: popper_bluegill_chug
    name: Bluegill chug
    description: >-
      Pull down firmly once for a deep gulp, then rest five seconds with the rod still. It sounds
      like a feeding bluegill, so use it around their beds.
    diagram: { motion: stop_and_go, waterColumn: surface, cover: grass }
    pace: slow
    structures: [grass, flats, docks]
    seasons: [post_spawn, summer]
